import { canRenewPolicy } from '@mizalla/rules/policy-dates';
import { useToday } from '../useStoreValues';
import { useVehicle } from '../vehicles/useVehicle';

/** Once renewal is due, also names the later policy or open application that may already cover it. */
export function useRenewalState(policy) {
  const today = useToday();
  const { vehicle } = useVehicle(policy.vehicleId);
  if (!canRenewPolicy(policy, today)) return { isRenewable: false };

  const laterPolicy = vehicle?.policies.find(
    ({ endDate }) => endDate > policy.endDate && endDate >= today,
  );
  const openApplication = vehicle?.openApplications.find(({ type }) => type === policy.type);
  return { isRenewable: !laterPolicy && !openApplication, laterPolicy, openApplication };
}
