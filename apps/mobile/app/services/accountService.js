import { downloadBytes } from './requestHelpers';

const PUBLIC = { isPublic: true };

// Signing out aborts every other request.
const NOT_ABORTABLE = { isAbortable: false };

export const checkHealth = (http) => http.get('/health', PUBLIC);
export const requestSignInCode = (http, email) => http.post('/auth/email-code', { email }, PUBLIC);
export const verifySignInCode = (http, credentials) =>
  http.post('/auth/verify', credentials, PUBLIC);

export const revokeSession = (http) => http.post('/auth/sign-out', {}, NOT_ABORTABLE);
export const revokeAllSessions = (http) => http.post('/auth/sign-out-all');
export const deleteUser = (http) => http.delete('/me');

export const fetchUser = (http) => http.get('/me');
export const saveProfile = (http, profile) => http.put('/me', profile);
export const savePushToken = (http, registration) => http.put('/me/push-token', registration);
export const saveReadingConsent = (http, granted) => http.put('/me/reading-consent', { granted });
export const fetchConsents = (http) => http.get('/me/consents');
export const downloadDataExport = (http) => downloadBytes(http, '/me/export');

export const fetchSupportContact = (http) => http.get('/support/contact', PUBLIC);
export const createSupportTicket = (http, { ticket, requestId }) =>
  http.post('/support', ticket, { requestId });
