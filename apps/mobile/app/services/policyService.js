import { downloadBytes, fetchAllPages } from './requestHelpers';

export const fetchPolicies = (http) => fetchAllPages(http, '/policies');
export const downloadPolicySummary = (http, policyId) =>
  downloadBytes(http, `/policies/${policyId}/summary`);
