import { findApplicationWarnings } from '@mizalla/rules/application-warnings';
import { api } from '../../store/api';
import { useToday, useUser } from '../useStoreValues';

function listWarnings(application, today) {
  const { existingPolicies, isVinRegisteredToOtherOwner } = application.review ?? {};
  const warnings = findApplicationWarnings({ ...application, existingPolicies, today });
  return isVinRegisteredToOtherOwner ? [...warnings, { code: 'vin_other_owner' }] : warnings;
}

export function useReviewCase(applicationId) {
  const user = useUser();
  const today = useToday();
  // Always fetched, because the server records which reviewer opened which application.
  const query = api.useGetApplicationQuery(applicationId, { refetchOnMountOrArgChange: true });
  const application = query.currentData;
  return {
    application,
    error: query.isFetching ? undefined : query.error,
    reload: query.refetch,
    isOwn: application?.ownerId === user.id,
    warnings: application?.status === 'under_review' ? listWarnings(application, today) : [],
  };
}
