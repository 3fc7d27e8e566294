import { useDeferredValue, useMemo, useState } from 'react';
import { api } from '../../store/api';
import { searchVehicles } from '../../utils/vehicleSearch';
import { findListItem, useListState } from '../useListState';

const MIN_SEARCHABLE_COUNT = 6;

export function useVehicleList() {
  const query = api.useGetVehiclesQuery();
  const [searchText, setSearchText] = useState('');
  const isSearchable = query.data?.length >= MIN_SEARCHABLE_COUNT;
  const appliedSearchText = useDeferredValue(isSearchable ? searchText : '');
  const vehicles = useMemo(
    () => query.data && searchVehicles(query.data, appliedSearchText),
    [query.data, appliedSearchText],
  );
  return {
    list: useListState(query, vehicles),
    hasVehicles: query.data?.length > 0,
    search: isSearchable ? { value: searchText, onChange: setSearchText } : null,
  };
}

export function useVehicle(vehicleId) {
  const { item: vehicle, ...loadState } = findListItem(api.useGetVehiclesQuery(), vehicleId);
  return { vehicle, ...loadState };
}

/** Returns a lookup of a vehicle's cover photo, which the copies in applications and policies lack. */
export function useCoverPhotoLookup() {
  const { data: vehicles } = api.useGetVehiclesQuery();
  return (vehicleId) => vehicles?.find(({ id }) => id === vehicleId)?.coverPhotoId;
}
