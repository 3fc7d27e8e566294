import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getText } from '../content';

/**
 * @typedef {{id?: string, title: string, body: string, applicationId: string, policyId?: string}} Push
 *
 * @typedef {object} PushService Each `on…` method returns a function that removes the handler.
 * @property {() => Promise<'granted'|'denied'|'undetermined'>} getPermission
 * @property {() => Promise<'granted'|'denied'|'undetermined'>} requestPermission
 * @property {() => Promise<string|null>} register Resolves to the device's push token, if any.
 * @property {(push: Push) => Promise<void>} showNotification Raises a local notification.
 * @property {(handler: (push: Push) => void) => Function} onReceive A push arrived in the open app.
 * @property {(handler: (push: Push) => void) => Function} onOpen The user tapped a notification.
 * @property {(handler: (token: string) => void) => Function} onTokenChange
 * @property {() => Promise<void>} unregister Removes shown notifications and stops remote ones.
 */

const ANDROID_CHANNEL_ID = 'status';

// Android 13 shows no permission prompt until a channel exists.
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: getText('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertToPush(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, applicationId: data?.applicationId, policyId: data?.policyId };
}

/** @returns {PushService} */
export function createPushService() {
  // The open app shows its own toast, and raises a local notification that a remote one would duplicate.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: false,
      shouldShowList: request.trigger?.type !== 'push',
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports 'denied' even before it has asked.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async requestPermission() {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    async register() {
      await createAndroidChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    async showNotification({ id, title, body, applicationId, policyId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { applicationId, policyId } },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(convertToPush(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      const handleResponse = (response) => {
        Notifications.clearLastNotificationResponse();
        handler(convertToPush(response.notification));
      };
      const coldStartResponse = Notifications.getLastNotificationResponse();
      if (coldStartResponse) handleResponse(coldStartResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
      return () => subscription.remove();
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
