import { api } from '../../store/api';

/** Finds an application's vehicle in the vehicle list, also after it was deleted and added again. */
export function useApplicationVehicle({ vehicleId, vehicle }) {
  const { data: vehicles = [] } = api.useGetVehiclesQuery();
  return (
    vehicles.find(({ id }) => id === vehicleId) ?? vehicles.find(({ vin }) => vin === vehicle.vin)
  );
}
