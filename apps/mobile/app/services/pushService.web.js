export { createInAppPushService as createPushService } from './inAppPushService';
