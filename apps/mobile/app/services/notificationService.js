export const fetchNotificationPage = (http, params) => http.get('/notifications', { params });
export const markNotificationsRead = (http, applicationId) =>
  http.post('/notifications/read', { applicationId });
