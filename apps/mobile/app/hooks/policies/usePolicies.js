import { canRenewPolicy, sortPolicies } from '@mizalla/rules/policy-dates';
import { useMemo } from 'react';
import { api } from '../../store/api';
import { findListItem, useListState } from '../useListState';
import { useToday } from '../useStoreValues';
import { useVehicle } from '../vehicles/useVehicleList';

export function usePolicyList() {
  const query = api.useGetPoliciesQuery();
  const today = useToday();
  return useListState(
    query,
    useMemo(() => query.data && sortPolicies(query.data, today), [query.data, today]),
  );
}

export function usePolicy(policyId) {
  const { item: policy, ...loadState } = findListItem(api.useGetPoliciesQuery(), policyId);
  return { policy, ...loadState };
}

/** Once renewal is due, also names the later policy or open application that may already cover it. */
export function useRenewalState(policy) {
  const today = useToday();
  const { vehicle } = useVehicle(policy.vehicleId);
  if (!canRenewPolicy(policy, today)) return { isRenewable: false };

  const laterPolicy = vehicle?.policies.find(
    ({ endDate }) => endDate > policy.endDate && endDate >= today,
  );
  const openApplication = vehicle?.openApplications.find(({ type }) => type === policy.type);
  return { isRenewable: !laterPolicy && !openApplication, laterPolicy, openApplication };
}
