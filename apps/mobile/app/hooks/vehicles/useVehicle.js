import { api } from '../../store/api';
import { findListItem } from '../useListState';

export function useVehicle(vehicleId) {
  const { item: vehicle, ...loadState } = findListItem(api.useGetVehiclesQuery(), vehicleId);
  return { vehicle, ...loadState };
}
