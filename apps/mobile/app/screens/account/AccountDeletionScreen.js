import { getPolicyState } from '@mizalla/rules/policy-dates';
import Button from '../../components/base/Button/Button';
import Card from '../../components/base/Card/Card';
import IconWell from '../../components/base/IconWell/IconWell';
import Row from '../../components/base/Row/Row';
import TitleBlock from '../../components/base/TitleBlock/TitleBlock';
import IconLine from '../../components/cards/IconLine';
import ListCard from '../../components/cards/ListCard';
import Banner from '../../components/feedback/Banner';
import Dialog from '../../components/feedback/Dialog';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { COLORS } from '../../design-system/tokens';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { usePolicyList } from '../../hooks/policies/usePolicies';
import { useIsOffline, useToday } from '../../hooks/useStoreValues';
import DataExportRow from './DataExportRow';

const AccountDeletionScreen = ({ navigation }) => {
  const today = useToday();
  const isOffline = useIsOffline();
  const { deletionConfirmation } = useAccountActions();
  const hasCurrentPolicy = usePolicyList().items?.some(
    (policy) => getPolicyState(policy, today) !== 'expired',
  );
  return (
    <Screen
      header={<StackHeader title={getText('account.delete')} onBack={navigation.goBack} />}
      footer={
        <Footer warning={isOffline && getText('common.needsConnection')}>
          <Button
            variant="dangerText"
            icon="trash"
            label={getText('account.deleteAction')}
            isDisabled={isOffline}
            onPress={deletionConfirmation.askConfirmation}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <Card tone="danger">
          <Row>
            <IconWell icon="warning" size={48} color="danger" backgroundColor={COLORS.paper} />
            <TitleBlock
              variant="section"
              color="danger"
              title={getText('account.deleteHeading')}
              caption={getText('account.deleteCaption')}
            />
          </Row>
        </Card>
        {hasCurrentPolicy && (
          <Banner tone="warning" icon="shield" text={getText('account.deletePolicyWarning')} />
        )}
        <Section title={getText('account.deletedItemsTitle')}>
          <Card gap="xs">
            {getText('account.deletedItems').map((text) => (
              <IconLine key={text} icon="close" iconColor="danger" text={text} />
            ))}
          </Card>
        </Section>
        <Section title={getText('account.beforeDeleting')}>
          <ListCard>
            <DataExportRow />
          </ListCard>
        </Section>
      </ScrollBody>
      <Dialog
        icon="trash"
        title={getText('account.deleteTitle')}
        message={getText('account.deleteMessage')}
        confirmLabel={getText('account.deleteConfirm')}
        {...deletionConfirmation.dialog}
      />
    </Screen>
  );
};

export default AccountDeletionScreen;
