import ProfileFields from '../../components/account/ProfileFields';
import Banner from '../../components/feedback/Banner';
import UnsavedChangesDialog from '../../components/feedback/UnsavedChangesDialog';
import SubmitFooter from '../../components/forms/SubmitFooter';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { useProfileForm } from '../../hooks/account/useProfileForm';

const ProfileDetailsScreen = ({ navigation }) => {
  const { form, leaveDialog, submitProfile } = useProfileForm({ isSetup: false });
  return (
    <Screen
      header={<StackHeader title={getText('account.details')} onBack={navigation.goBack} />}
      footer={<SubmitFooter form={form} label={getText('common.save')} onSubmit={submitProfile} />}
    >
      <ScrollBody>
        <ProfileFields form={form} />
        <Banner tone="neutral" text={getText('account.detailsNote')} />
      </ScrollBody>
      <UnsavedChangesDialog {...leaveDialog} />
    </Screen>
  );
};

export default ProfileDetailsScreen;
