import { fetchAllPages } from './requestHelpers';

export const fetchVehicles = (http) => fetchAllPages(http, '/vehicles');
export const addVehicle = (http, { vehicle, requestId }) =>
  http.post('/vehicles', vehicle, { requestId });
export const saveVehicle = (http, { vehicleId, vehicle }) =>
  http.put(`/vehicles/${vehicleId}`, vehicle);
export const removeVehicle = (http, vehicleId) => http.delete(`/vehicles/${vehicleId}`);
export const saveCoverPhoto = (http, { vehicleId, mediaId }) =>
  http.put(`/vehicles/${vehicleId}/cover-photo`, { mediaId });
