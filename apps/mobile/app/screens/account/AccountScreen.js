import { isolateLeftToRight } from '@mizalla/rules/formatting';
import Constants from 'expo-constants';
import SignOutDialog from '../../components/account/SignOutDialog';
import AppText from '../../components/base/AppText/AppText';
import Card from '../../components/base/Card/Card';
import Column from '../../components/base/Column/Column';
import Divider from '../../components/base/Divider/Divider';
import IconWell from '../../components/base/IconWell/IconWell';
import Row from '../../components/base/Row/Row';
import FactGrid from '../../components/cards/FactGrid';
import ListCard from '../../components/cards/ListCard';
import MenuRow from '../../components/cards/MenuRow';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import { getText } from '../../content';
import { TONES } from '../../design-system/tokens';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useUser } from '../../hooks/useStoreValues';
import { ROUTES } from '../../navigation/routes';
import { formatFieldValue } from '../../utils/fieldValues';

const NameCard = ({ user }) => (
  <Card>
    <Row>
      <IconWell icon="user" size={56} color="link" backgroundColor={TONES.info.tint} />
      <Column isFlexible>
        <AppText variant="section">{user.fullName}</AppText>
        <AppText variant="caption" color="muted" direction="ltr">
          {user.email}
        </AppText>
      </Column>
    </Row>
    <Divider />
    <FactGrid
      facts={['mobile', 'city'].map((key) => ({
        label: getText(`fields.${key}`),
        value: formatFieldValue(key, user[key]),
      }))}
    />
  </Card>
);

const AccountScreen = ({ navigation }) => {
  const user = useUser();
  const { signOutConfirmation } = useAccountActions();
  return (
    <Screen header={<TabHeader title={getText('account.title')} />}>
      <ScrollBody>
        <NameCard user={user} />
        <ListCard>
          {user.role === 'reviewer' && (
            <MenuRow
              icon="inbox"
              title={getText('review.title')}
              caption={getText('review.menuCaption')}
              onPress={() => navigation.navigate(ROUTES.reviewDesk, undefined, { pop: true })}
            />
          )}
          <MenuRow
            icon="idCard"
            title={getText('account.details')}
            caption={getText('account.detailsCaption')}
            onPress={() => navigation.navigate(ROUTES.profileDetails)}
          />
          <MenuRow
            icon="lock"
            title={getText('privacy.title')}
            caption={getText('privacy.menuCaption')}
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
          <MenuRow
            icon="support"
            title={getText('support.title')}
            caption={getText('support.menuCaption')}
            onPress={() => navigation.navigate(ROUTES.contactSupport)}
          />
        </ListCard>
        <ListCard>
          <MenuRow
            icon="signOut"
            title={getText('account.signOut')}
            onPress={signOutConfirmation.askConfirmation}
          />
          <MenuRow
            icon="trash"
            color="danger"
            title={getText('account.delete')}
            onPress={() => navigation.navigate(ROUTES.accountDeletion)}
          />
        </ListCard>
        <AppText variant="caption" color="muted" align="center">
          {getText('account.version', {
            version: isolateLeftToRight(`v${Constants.expoConfig.version}`),
          })}
        </AppText>
      </ScrollBody>
      <SignOutDialog {...signOutConfirmation.dialog} />
    </Screen>
  );
};

export default AccountScreen;
