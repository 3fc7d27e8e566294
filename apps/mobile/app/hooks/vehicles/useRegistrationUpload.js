import { isLowConfidence } from '@mizalla/rules/document-fields';
import { useEffect, useRef } from 'react';
import { getText } from '../../content';
import { extractDocument } from '../../services/mediaService';
import { api } from '../../store/api';
import { useServices } from '../useServices';
import { useUser } from '../useStoreValues';
import { useToast } from '../useToast';
import { useUploads } from '../useUploads';

/** Replaces a vehicle's registration. With reading consent, it is checked and its expiry date saved. */
export function useRegistrationUpload(vehicle) {
  const { http } = useServices();
  const { readingConsentAt } = useUser();
  const { showToast } = useToast();
  const [saveVehicle] = api.useSaveVehicleMutation();
  // The vehicle may be edited while the extraction runs, and must not be overwritten with old values.
  const currentVehicle = useRef(vehicle);
  useEffect(() => {
    currentVehicle.current = vehicle;
    return () => {
      currentVehicle.current = null;
    };
  }, [vehicle]);

  async function checkRegistration(media) {
    if (!readingConsentAt) return;
    const { error, fields } = await extractDocument(http, media.id);
    if (currentVehicle.current?.registration?.id !== media.id) return;

    const getConfidentValue = (key) =>
      fields[key] && !isLowConfidence(fields[key]) ? fields[key].value : undefined;
    const hasOtherVin = (getConfidentValue('vin') ?? vehicle.vin) !== vehicle.vin;
    const registrationExpiryDate = getConfidentValue('expiryDate');
    if (hasOtherVin || error === 'wrong_kind' || error === 'not_a_document') {
      showToast(getText('vehicles.otherRegistration'), { icon: 'warning', isLong: true });
    } else if (registrationExpiryDate) {
      saveVehicle({
        vehicleId: vehicle.id,
        vehicle: { ...currentVehicle.current, registrationExpiryDate },
      });
    }
  }

  return useUploads(
    { scope: 'vehicle', kind: 'registration', vehicleId: vehicle.id },
    checkRegistration,
  );
}
