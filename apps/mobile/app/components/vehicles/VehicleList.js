import { getText } from '../../content';
import EmptyState from '../feedback/EmptyState';
import NoResults from '../feedback/NoResults';
import SearchField from '../forms/SearchField';
import ItemList from '../layout/ItemList';

/** The searchable list of the Vehicles tab and of the wizard. `vehicleList` is a useVehicleList result. */
const VehicleList = ({ vehicleList, heading, onAddVehicle, ...listProps }) => (
  <ItemList
    list={vehicleList.list}
    header={
      (heading || vehicleList.search) && (
        <>
          {heading}
          {vehicleList.search && (
            <SearchField label={getText('vehicles.search')} {...vehicleList.search} />
          )}
        </>
      )
    }
    emptyState={
      vehicleList.hasVehicles ? (
        <NoResults message={getText('vehicles.noResults')} />
      ) : (
        <EmptyState
          icon="car"
          title={getText('vehicles.emptyTitle')}
          message={getText('vehicles.emptyMessage')}
          actionLabel={getText('vehicles.add')}
          onAction={onAddVehicle}
        />
      )
    }
    {...listProps}
  />
);

export default VehicleList;
