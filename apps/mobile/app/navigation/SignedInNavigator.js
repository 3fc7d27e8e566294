import { useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ConnectionContext, ImageLoaderContext } from '../components/contexts';
import AppSwitcherCover from '../components/layout/AppSwitcherCover';
import { usePushDelivery } from '../hooks/notifications/usePushDelivery';
import { useBackgroundSync } from '../hooks/session/useBackgroundSync';
import { useConnectionMonitor } from '../hooks/session/useConnectionMonitor';
import { useImageLoader } from '../hooks/session/useImageLoader';
import { useLiveUpdates } from '../hooks/session/useLiveUpdates';
import { useUser } from '../hooks/useStoreValues';
import AccountDeletionScreen from '../screens/account/AccountDeletionScreen';
import ContactSupportScreen from '../screens/account/ContactSupportScreen';
import PrivacyNoticeScreen from '../screens/account/PrivacyNoticeScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import ProfileDetailsScreen from '../screens/account/ProfileDetailsScreen';
import ProfileSetupScreen from '../screens/account/ProfileSetupScreen';
import ApplicationDetailScreen from '../screens/applications/ApplicationDetailScreen';
import DocumentViewerScreen from '../screens/applications/DocumentViewerScreen';
import NotificationsScreen from '../screens/applications/NotificationsScreen';
import AccidentStepsScreen from '../screens/policies/AccidentStepsScreen';
import InsuranceCardScreen from '../screens/policies/InsuranceCardScreen';
import PolicyDetailScreen from '../screens/policies/PolicyDetailScreen';
import ReviewCaseScreen from '../screens/review/ReviewCaseScreen';
import ReviewDeskScreen from '../screens/review/ReviewDeskScreen';
import PhotoViewerScreen from '../screens/vehicles/PhotoViewerScreen';
import VehicleDetailScreen from '../screens/vehicles/VehicleDetailScreen';
import VehicleFormScreen from '../screens/vehicles/VehicleFormScreen';
import ApplicationSentScreen from '../screens/wizard/ApplicationSentScreen';
import { getRecordDestination } from './destinations';
import HomeTabs from './HomeTabs';
import { SIGNED_IN_LINKING } from './linking';
import { ROUTES } from './routes';
import StackContainer from './StackContainer';
import ToastHost from './ToastHost';
import WizardNavigator from './WizardNavigator';

const SETUP_SCREENS = {
  [ROUTES.profileSetup]: ProfileSetupScreen,
  [ROUTES.accountDeletion]: AccountDeletionScreen,
};

const APPLICANT_SCREENS = {
  [ROUTES.home]: HomeTabs,
  [ROUTES.vehicleDetail]: VehicleDetailScreen,
  [ROUTES.vehicleForm]: VehicleFormScreen,
  [ROUTES.photoViewer]: PhotoViewerScreen,
  [ROUTES.wizard]: WizardNavigator,
  [ROUTES.applicationDetail]: ApplicationDetailScreen,
  [ROUTES.applicationSent]: ApplicationSentScreen,
  [ROUTES.documentViewer]: DocumentViewerScreen,
  [ROUTES.notifications]: NotificationsScreen,
  [ROUTES.policyDetail]: PolicyDetailScreen,
  [ROUTES.insuranceCard]: InsuranceCardScreen,
  [ROUTES.accidentSteps]: AccidentStepsScreen,
  [ROUTES.profileDetails]: ProfileDetailsScreen,
  [ROUTES.privacy]: PrivacyScreen,
  [ROUTES.privacyNotice]: PrivacyNoticeScreen,
  [ROUTES.accountDeletion]: AccountDeletionScreen,
  [ROUTES.contactSupport]: ContactSupportScreen,
};

const REVIEWER_SCREENS = {
  [ROUTES.reviewDesk]: ReviewDeskScreen,
  [ROUTES.reviewCase]: ReviewCaseScreen,
  ...APPLICANT_SCREENS,
};

/** The first screen of the returned set is the user's start screen. */
function getScreens({ isProfileComplete, role }) {
  if (!isProfileComplete) return SETUP_SCREENS;
  return role === 'reviewer' ? REVIEWER_SCREENS : APPLICANT_SCREENS;
}

// Mounted once navigation is ready, because a cold start from a notification navigates at once.
const PushHost = ({ navigationRef }) => {
  const openPush = useCallback(
    (push) => {
      if (push.applicationId) navigationRef.navigate(...getRecordDestination(push));
    },
    [navigationRef],
  );
  usePushDelivery(openPush);
  return <ToastHost onOpenPush={openPush} />;
};

const SignedInNavigator = ({ getInitialState, onStateChange }) => {
  const user = useUser();
  const navigationRef = useNavigationContainerRef();
  const [initialState] = useState(getInitialState);
  const [isReady, setIsReady] = useState(false);
  useBackgroundSync();
  useLiveUpdates();
  const connection = useConnectionMonitor();
  const imageLoader = useImageLoader();

  const handleReady = () => {
    setIsReady(true);
    onStateChange(navigationRef.getRootState());
  };

  return (
    <ConnectionContext value={connection}>
      <ImageLoaderContext value={imageLoader}>
        <StackContainer
          ref={navigationRef}
          screens={getScreens(user)}
          linking={SIGNED_IN_LINKING}
          initialState={initialState}
          onReady={handleReady}
          onStateChange={onStateChange}
        />
        {isReady && <PushHost navigationRef={navigationRef} />}
        <AppSwitcherCover />
      </ImageLoaderContext>
    </ConnectionContext>
  );
};

export default SignedInNavigator;
