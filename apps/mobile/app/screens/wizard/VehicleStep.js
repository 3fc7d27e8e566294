import Button from '../../components/base/Button/Button';
import Card from '../../components/base/Card/Card';
import Row from '../../components/base/Row/Row';
import SelectionMark from '../../components/base/SelectionMark/SelectionMark';
import Tag from '../../components/base/Tag/Tag';
import Dialog from '../../components/feedback/Dialog';
import ButtonRow from '../../components/layout/ButtonRow';
import Footer from '../../components/layout/Footer';
import { describeCover } from '../../components/vehicles/coverPresentation';
import VehicleList from '../../components/vehicles/VehicleList';
import VehicleSummary from '../../components/vehicles/VehicleSummary';
import StepHeading from '../../components/wizard/StepHeading';
import { getText } from '../../content';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useVehicleList } from '../../hooks/vehicles/useVehicleList';
import { ROUTES } from '../../navigation/routes';

const VehicleStep = ({ wizard, navigation }) => {
  const vehicleList = useVehicleList();
  const openVehicleForm = () => navigation.navigate(ROUTES.vehicleForm);

  const chooseAndContinue = (vehicleId) => {
    wizard.chooseVehicle(vehicleId);
    navigation.navigate('type');
  };

  const changeConfirmation = useConfirmation(chooseAndContinue);

  const renderVehicle = (vehicle) => {
    const isSelected = vehicle.id === wizard.vehicle?.id;
    const dropsRegistration = !isSelected && wizard.draft.documents.registration;
    const chooseVehicle = dropsRegistration
      ? changeConfirmation.askConfirmation
      : chooseAndContinue;
    const { label, tone, icon } = describeCover(vehicle, wizard.today);
    return (
      <Card
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={() => chooseVehicle(vehicle.id)}
      >
        <VehicleSummary vehicle={vehicle} photoId={vehicle.coverPhotoId} />
        <Row isSpread>
          <Tag label={label} tone={tone} icon={icon} />
          <SelectionMark isSelected={isSelected} />
        </Row>
      </Card>
    );
  };

  return (
    <>
      <VehicleList
        vehicleList={vehicleList}
        heading={<StepHeading title={getText('wizard.vehicleTitle')} />}
        renderItem={renderVehicle}
        onAddVehicle={openVehicleForm}
      />
      {vehicleList.hasVehicles && (
        <Footer note={getText(wizard.vehicle ? 'wizard.draftSaved' : 'wizard.chooseVehicle')}>
          <ButtonRow>
            {wizard.vehicle && (
              <Button label={getText('common.next')} onPress={() => navigation.navigate('type')} />
            )}
            <Button
              variant="secondary"
              icon="add"
              label={getText('vehicles.add')}
              onPress={openVehicleForm}
            />
          </ButtonRow>
        </Footer>
      )}
      <Dialog
        icon="car"
        tone="warning"
        title={getText('wizard.changeVehicleTitle')}
        message={getText('wizard.changeVehicleMessage')}
        confirmLabel={getText('wizard.changeVehicleConfirm')}
        {...changeConfirmation.dialog}
      />
    </>
  );
};

export default VehicleStep;
