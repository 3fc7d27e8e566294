import { Platform } from 'react-native';
import { ROUTES, WIZARD_STEPS } from './routes';

// Paths give the web app its addresses, so that reload and the browser's back button restore the current screen.
const createLinking = (config) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { path: 'app', ...config },
});

export const SIGNED_OUT_LINKING = createLinking({
  initialRouteName: ROUTES.welcome,
  screens: {
    [ROUTES.welcome]: '',
    [ROUTES.signIn]: 'sign-in',
    [ROUTES.privacyNotice]: 'privacy-notice',
  },
});

export const SIGNED_IN_LINKING = createLinking({
  initialRouteName: ROUTES.home,
  screens: {
    [ROUTES.home]: {
      screens: {
        [ROUTES.vehicles]: 'vehicles',
        [ROUTES.applications]: 'applications',
        [ROUTES.policies]: 'policies',
        [ROUTES.account]: 'account',
      },
    },
    [ROUTES.profileSetup]: 'profile-setup',
    [ROUTES.vehicleDetail]: 'vehicles/:vehicleId',
    [ROUTES.vehicleForm]: 'vehicle-form',
    [ROUTES.photoViewer]: 'vehicles/:vehicleId/photos/:photoId',
    [ROUTES.wizard]: {
      path: 'apply',
      screens: Object.fromEntries(WIZARD_STEPS.map((step) => [step, step])),
    },
    [ROUTES.applicationDetail]: 'applications/:applicationId',
    [ROUTES.applicationSent]: 'applications/:applicationId/sent',
    [ROUTES.documentViewer]: 'documents/:mediaId',
    [ROUTES.notifications]: 'notifications',
    [ROUTES.policyDetail]: 'policies/:policyId',
    [ROUTES.insuranceCard]: 'policies/:policyId/card',
    [ROUTES.accidentSteps]: 'policies/:policyId/accident',
    [ROUTES.profileDetails]: 'account/details',
    [ROUTES.privacy]: 'account/privacy',
    [ROUTES.privacyNotice]: 'privacy-notice',
    [ROUTES.accountDeletion]: 'account/delete',
    [ROUTES.contactSupport]: 'support',
    [ROUTES.reviewDesk]: 'review',
    [ROUTES.reviewCase]: 'review/:applicationId',
  },
});
