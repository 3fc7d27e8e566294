import { isLowConfidence } from '@mizalla/rules/document-fields';
import { createVehicleSchema } from '@mizalla/rules/schemas';
import { useMemo, useRef, useState } from 'react';
import { getText } from '../../content';
import { api } from '../../store/api';
import { formatFieldValue, formatFieldValues } from '../../utils/fieldValues';
import { useLeaveGuard } from '../useLeaveGuard';
import { useRequestId } from '../useRequestId';
import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useStoreValues';
import { useToast } from '../useToast';
import { useRegistrationExtraction } from './useRegistrationExtraction';

const TEXT_FIELD_NAMES = [
  'plateLetters',
  'plateNumber',
  'make',
  'model',
  'year',
  'colour',
  'vin',
  'sequenceNumber',
  'valueSar',
  'registrationExpiryDate',
];

/** Edits the vehicle `vehicleId`, or adds one. `initialFacts` prefills the form in both cases. */
export function useVehicleForm({ vehicleId, initialFacts = {} }) {
  const today = useToday();
  const { showToast } = useToast();
  const getRequestId = useRequestId();
  const [addVehicle] = api.useAddVehicleMutation();
  const [saveVehicle] = api.useSaveVehicleMutation();
  // The low-confidence text of each field, which needs a check for as long as the field still holds it.
  const [uncheckedTexts, setUncheckedTexts] = useState({});

  const schema = useMemo(() => createVehicleSchema({ today }), [today]);
  const form = useSchemaForm(schema, {
    ...formatFieldValues(TEXT_FIELD_NAMES, initialFacts),
    usage: initialFacts.usage ?? 'private',
  });

  const prefilledTexts = useRef({});

  // A value from a replaced photo may belong to another vehicle.
  function clearPrefilledFields() {
    for (const [name, text] of Object.entries(prefilledTexts.current)) {
      if (form.getValues(name) === text) form.resetField(name);
    }
    prefilledTexts.current = {};
  }

  async function prefillFields(pendingExtraction) {
    const valuesBeforeExtraction = { ...form.getValues() };
    const { fields } = await pendingExtraction;
    const lowConfidenceTexts = {};
    const uneditedNames = TEXT_FIELD_NAMES.filter(
      (name) => form.getValues(name) === valuesBeforeExtraction[name],
    );
    if (Object.keys(fields).length > 0) clearPrefilledFields();
    for (const [key, field] of Object.entries(fields)) {
      const name = key === 'expiryDate' ? 'registrationExpiryDate' : key;
      if (!uneditedNames.includes(name)) continue;

      const text = formatFieldValue(name, field.value);
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
      prefilledTexts.current[name] = text;
      if (isLowConfidence(field)) lowConfidenceTexts[name] = text;
    }
    setUncheckedTexts(lowConfidenceTexts);
  }

  const registration = useRegistrationExtraction(prefillFields);
  const { leaveDialog, leaveAfterSave } = useLeaveGuard(
    form.isDirty || Boolean(registration.media),
  );

  const submitVehicle = form.createSubmitHandler(async (facts) => {
    const vehicle = { ...facts, registrationMediaId: registration.media?.id };
    if (vehicleId) await saveVehicle({ vehicleId, vehicle }).unwrap();
    else await addVehicle({ vehicle, requestId: getRequestId(vehicle) }).unwrap();
    showToast(getText(vehicleId ? 'vehicles.saved' : 'vehicles.added'));
    leaveAfterSave();
  });

  const values = form.watch();
  return {
    form,
    values,
    registration,
    leaveDialog,
    submitVehicle,
    setFieldValue: (name, value) =>
      form.setValue(name, value, {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      }),
    getCheckProps: (name) => ({
      needsCheck: uncheckedTexts[name] === values[name],
      onConfirm: () => setUncheckedTexts({ ...uncheckedTexts, [name]: undefined }),
    }),
  };
}
