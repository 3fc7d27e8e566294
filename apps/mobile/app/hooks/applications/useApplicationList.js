import { useMemo } from 'react';
import { api } from '../../store/api';
import { useListState, usePageItems } from '../useListState';

/** The cached full list answers a filter at once; the server is asked only if it has further pages. */
export function useApplicationList({ status, vehicleId }) {
  const allQuery = api.useGetApplicationsInfiniteQuery();
  const needsServerFilter = Boolean(status || vehicleId) && allQuery.hasNextPage;
  const filteredQuery = api.useGetApplicationsInfiniteQuery(
    { status, vehicleId },
    { skip: !needsServerFilter },
  );
  const allItems = usePageItems(allQuery);
  const serverFilteredItems = usePageItems(filteredQuery);

  const locallyFilteredItems = useMemo(
    () =>
      allItems?.filter(
        (item) =>
          (!status || item.status === status) && (!vehicleId || item.vehicleId === vehicleId),
      ),
    [allItems, status, vehicleId],
  );

  return {
    list: useListState(
      needsServerFilter ? filteredQuery : allQuery,
      serverFilteredItems ?? locallyFilteredItems,
    ),
    counts: allQuery.data?.pages[0].counts,
  };
}
