import Button from '../../components/base/Button/Button';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import VehicleList from '../../components/vehicles/VehicleList';
import VehicleListing from '../../components/vehicles/VehicleListing';
import { getText } from '../../content';
import { useToday } from '../../hooks/useStoreValues';
import { useVehicleList } from '../../hooks/vehicles/useVehicleList';
import { ROUTES } from '../../navigation/routes';

const VehiclesScreen = ({ navigation }) => {
  const vehicleList = useVehicleList();
  const today = useToday();
  const openForm = () => navigation.navigate(ROUTES.vehicleForm);
  return (
    <Screen
      header={
        <TabHeader title={getText('vehicles.title')}>
          {vehicleList.hasVehicles && (
            <Button isSmall icon="add" label={getText('vehicles.add')} onPress={openForm} />
          )}
        </TabHeader>
      }
    >
      <VehicleList
        vehicleList={vehicleList}
        gap="md"
        skeleton="picture"
        onAddVehicle={openForm}
        renderItem={(vehicle) => (
          <VehicleListing
            vehicle={vehicle}
            today={today}
            onPress={() => navigation.navigate(ROUTES.vehicleDetail, { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  );
};

export default VehiclesScreen;
