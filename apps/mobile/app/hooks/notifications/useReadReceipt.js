import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOffline } from '../useStoreValues';
import { useNotificationList } from './useNotificationList';

/** Marks an application's notifications read while its screen is in front. */
export function useReadReceipt(applicationId) {
  const { unreadCount, markApplicationRead } = useNotificationList();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (applicationId && isFocused && !isOffline && unreadCount > 0)
      markApplicationRead(applicationId);
  }, [applicationId, isFocused, isOffline, unreadCount, markApplicationRead]);
}
