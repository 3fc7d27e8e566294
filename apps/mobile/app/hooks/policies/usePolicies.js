import { sortPolicies } from '@mizalla/rules/policy-dates';
import { useMemo } from 'react';
import { api } from '../../store/api';
import { findListItem, useListState } from '../useListState';
import { useToday } from '../useStoreValues';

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
