import ProfileFields from '../../components/account/ProfileFields';
import SignOutDialog from '../../components/account/SignOutDialog';
import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import SubmitFooter from '../../components/forms/SubmitFooter';
import ButtonRow from '../../components/layout/ButtonRow';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import { getText } from '../../content';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { ROUTES } from '../../navigation/routes';

const ProfileSetupScreen = ({ navigation }) => {
  const { form, submitProfile } = useProfileForm({ isSetup: true });
  const { signOutConfirmation } = useAccountActions();
  return (
    <Screen
      header={<TabHeader title={getText('account.setupTitle')} />}
      footer={
        <SubmitFooter form={form} label={getText('account.setupSave')} onSubmit={submitProfile} />
      }
    >
      <ScrollBody>
        <AppText color="muted">{getText('account.setupPrompt')}</AppText>
        <ProfileFields form={form} />
        <ButtonRow>
          <Button
            isSmall
            variant="text"
            label={getText('account.signOut')}
            onPress={signOutConfirmation.askConfirmation}
          />
          <Button
            isSmall
            variant="dangerText"
            label={getText('account.delete')}
            onPress={() => navigation.navigate(ROUTES.accountDeletion)}
          />
        </ButtonRow>
      </ScrollBody>
      <SignOutDialog {...signOutConfirmation.dialog} />
    </Screen>
  );
};

export default ProfileSetupScreen;
