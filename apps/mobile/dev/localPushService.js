import { createInAppPushService } from '../app/services/inAppPushService';
import { createRequestId } from '../app/services/requestId';

/** Needs no push credentials, so it also runs in Expo Go: a local token, and in-app events. */
export function createLocalPushService() {
  const token = `local-push-${createRequestId()}`;
  return { ...createInAppPushService(), register: async () => token };
}
