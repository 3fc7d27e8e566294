import UnsavedChangesDialog from '../../components/feedback/UnsavedChangesDialog';
import SubmitFooter from '../../components/forms/SubmitFooter';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import RegistrationPrefillCard from '../../components/vehicles/RegistrationPrefillCard';
import VehicleFields from '../../components/vehicles/VehicleFields';
import { getText } from '../../content';
import { useApplication } from '../../hooks/applications/useApplication';
import { useVehicle } from '../../hooks/vehicles/useVehicle';
import { useVehicleForm } from '../../hooks/vehicles/useVehicleForm';
import { getDocumentDestination } from '../../navigation/destinations';

const VehicleForm = ({ title, navigation, ...formOptions }) => {
  const { form, registration, leaveDialog, submitVehicle, ...fieldProps } =
    useVehicleForm(formOptions);
  return (
    <Screen
      header={<StackHeader title={title} onBack={navigation.goBack} />}
      footer={
        <SubmitFooter
          form={form}
          label={getText('vehicles.save')}
          disabledReason={registration.isUploading && getText('wizard.waitForUpload')}
          onSubmit={submitVehicle}
        />
      }
    >
      <ScrollBody>
        <RegistrationPrefillCard
          registration={registration}
          onOpenDocument={(media) => navigation.navigate(...getDocumentDestination(media))}
        />
        <VehicleFields form={form} {...fieldProps} />
      </ScrollBody>
      <UnsavedChangesDialog {...leaveDialog} />
    </Screen>
  );
};

/** Edits `vehicleId`, or adds a vehicle: an empty one, or the deleted one of `applicationId`. */
const VehicleFormScreen = ({ navigation, route }) => {
  const { vehicleId, applicationId } = route.params ?? {};
  const { vehicle, ...vehicleLoadState } = useVehicle(vehicleId);
  const { application, ...applicationLoadState } = useApplication(applicationId);
  const title = getText(vehicleId ? 'vehicles.edit' : 'vehicles.add');

  if (vehicleId && !vehicle)
    return <PendingScreen title={title} onBack={navigation.goBack} {...vehicleLoadState} />;
  if (applicationId && !application)
    return <PendingScreen title={title} onBack={navigation.goBack} {...applicationLoadState} />;
  return (
    <VehicleForm
      title={title}
      navigation={navigation}
      vehicleId={vehicleId}
      initialFacts={vehicle ?? application?.vehicle}
    />
  );
};

export default VehicleFormScreen;
