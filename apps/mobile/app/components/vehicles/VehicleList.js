import { getText } from '../../content';
import EmptyState from '../feedback/EmptyState';
import NoResults from '../feedback/NoResults';
import SearchField from '../forms/SearchField';
import ItemList from '../layout/ItemList';

/** The searchable list of the Vehicles tab and of the wizard. `garage` is a useVehicleList result. */
const VehicleList = ({ garage, heading, onAddVehicle, ...listProps }) => (
  <ItemList
    list={garage.list}
    header={
      (heading || garage.search) && (
        <>
          {heading}
          {garage.search && <SearchField label={getText('vehicles.search')} {...garage.search} />}
        </>
      )
    }
    emptyState={
      garage.hasVehicles ? (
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
