import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { savePushToken } from '../../services/accountService';
import { useServices } from '../useServices';
import { useIsOffline } from '../useStoreValues';
import { useToast } from '../useToast';
import { useNotificationList } from './useNotificationList';

// Push is best effort: a build without push credentials cannot register, and the list is the record.
const ignoreError = () => {};

function useTokenRegistration() {
  const { http, pushService } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return undefined;
    const saveToken = (token) =>
      token && savePushToken(http, { token, platform: Platform.OS }).catch(ignoreError);
    pushService.register().then(saveToken, ignoreError);
    return pushService.onTokenChange(saveToken);
  }, [http, pushService, isOffline]);
}

function useLocalNotifications(openedApplicationIds) {
  const { pushService } = useServices();
  const notifications = useNotificationList().list.items;
  const previousNotifications = useRef(notifications);

  useEffect(() => {
    const previous = previousNotifications.current;
    previousNotifications.current = notifications;
    if (!previous || !notifications) return;

    // The list is newest first, so new items are those above the previous first one.
    const previousFirstIndex = notifications.findIndex(({ id }) => id === previous[0]?.id);
    const newNotifications =
      previousFirstIndex === -1 ? notifications : notifications.slice(0, previousFirstIndex);
    newNotifications
      .filter(({ kind, readAt }) => kind !== 'submitted' && !readAt)
      .filter(({ applicationId }) => !openedApplicationIds.has(applicationId))
      .forEach((notification) => pushService.showNotification(notification).catch(ignoreError));
  }, [notifications, pushService, openedApplicationIds]);
}

/** Registers for push, raises local notifications, and calls a memoised `onOpen` for a tapped one. */
export function usePushDelivery(onOpen) {
  const { pushService } = useServices();
  const { showToast } = useToast();
  // A tapped remote push must not be announced again when the list catches up with it.
  const [openedApplicationIds] = useState(() => new Set());

  useEffect(
    () =>
      pushService.onReceive((push) =>
        showToast(push.title, { body: push.body, icon: 'bell', isLong: true, push }),
      ),
    [pushService, showToast],
  );
  useEffect(
    () =>
      pushService.onOpen((push) => {
        openedApplicationIds.add(push.applicationId);
        onOpen(push);
      }),
    [pushService, onOpen, openedApplicationIds],
  );
  useTokenRegistration();
  useLocalNotifications(openedApplicationIds);
}
