import { api } from '../../store/api';
import { usePageItems } from '../useListState';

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
