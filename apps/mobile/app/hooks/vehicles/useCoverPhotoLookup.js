import { api } from '../../store/api';

/** Returns a lookup of a vehicle's cover photo, which the copies in applications and policies lack. */
export function useCoverPhotoLookup() {
  const { data: vehicles } = api.useGetVehiclesQuery();
  return (vehicleId) => vehicles?.find(({ id }) => id === vehicleId)?.coverPhotoId;
}
