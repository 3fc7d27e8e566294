import { getText } from '../../content';
import { api } from '../../store/api';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';

function findDeletionBlocker({ openApplications, policies }) {
  if (openApplications.length > 0)
    return { code: 'vehicle_has_open_application', applicationId: openApplications[0].id };
  if (policies.length > 0) return { code: 'vehicle_has_policy', policyId: policies[0].id };
  return null;
}

/** A refusal by the server refetches the vehicle, so `blocker` also explains that case. */
export function useVehicleDeletion(vehicle, onDeleted) {
  const [removeVehicle] = api.useRemoveVehicleMutation();
  const { showToast } = useToast();
  const confirmation = useConfirmation(async () => {
    await removeVehicle(vehicle.id).unwrap();
    showToast(getText('vehicles.deleted'));
    onDeleted();
  });
  return { ...confirmation, blocker: findDeletionBlocker(vehicle) };
}
