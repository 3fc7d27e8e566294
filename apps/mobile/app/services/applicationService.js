import { fetchAllPages } from './requestHelpers';

// The id can come from a link, so it must not be able to change the path.
const getApplicationPath = (applicationId) => `/applications/${encodeURIComponent(applicationId)}`;

export const fetchApplicationPage = (http, params) => http.get('/applications', { params });
export const fetchApplication = (http, applicationId) =>
  http.get(getApplicationPath(applicationId));
export const fetchReusableDocuments = (http, vehicleId) =>
  http.get('/applications/reusable-documents', { params: { vehicleId } });
export const submitApplication = (http, { application, requestId }) =>
  http.post('/applications', application, { requestId });

export const fetchReviewQueuePage = (http, params) => http.get('/review/applications', { params });
export const fetchInsurers = (http) => fetchAllPages(http, '/insurers');

/** `decision` is 'accept' or 'reject'. */
export const decideApplication = (http, { applicationId, decision, body }) =>
  http.post(`${getApplicationPath(applicationId)}/${decision}`, body);
