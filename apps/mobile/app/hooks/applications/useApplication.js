import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { api } from '../../store/api';
import { useNotificationList } from '../notifications/useNotificationList';
import { usePageItems } from '../useListState';
import { useIsOffline } from '../useStoreValues';

/** Served from the cached list, which holds whole applications, and fetched only if absent there. */
export function useApplication(applicationId) {
  const listedApplication = usePageItems(api.useGetApplicationsInfiniteQuery())?.find(
    ({ id }) => id === applicationId,
  );
  const query = api.useGetApplicationQuery(applicationId, {
    skip: !applicationId || Boolean(listedApplication),
  });
  return {
    application: listedApplication ?? query.currentData,
    error: query.isFetching ? undefined : query.error,
    reload: query.refetch,
  };
}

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

/** Finds an application's vehicle in the vehicle list, also after it was deleted and added again. */
export function useApplicationVehicle({ vehicleId, vehicle }) {
  const { data: vehicles = [] } = api.useGetVehiclesQuery();
  return (
    vehicles.find(({ id }) => id === vehicleId) ?? vehicles.find(({ vin }) => vin === vehicle.vin)
  );
}
