import { useDeferredValue, useMemo, useState } from 'react';
import { api } from '../../store/api';
import { searchVehicles } from '../../utils/vehicleSearch';
import { useListState } from '../useListState';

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
