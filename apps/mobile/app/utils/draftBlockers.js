import { parseRequestedStart } from '@mizalla/rules/date-fields';
import { parseVehicleValue } from '@mizalla/rules/money-fields';
import { getErrorText, getText } from '../content';
import { formatFieldValue } from './fieldValues';
import { formatDocumentNames } from './labels';

// A blocker is `{text, step}`: why the draft cannot be sent, and the wizard step that fixes it.

/** The value is asked for when it is missing, and offered for review when it may be out of date. */
export const needsVehicleValue = ({ draft, vehicle }) =>
  draft.type === 'comprehensive' &&
  (!vehicle.valueSar || Boolean(draft.rejectionReason) || draft.isRenewal);

export const getVehicleValueText = ({ draft, vehicle }) =>
  draft.valueSar ?? formatFieldValue('valueSar', vehicle.valueSar);

const countPendingFields = (documents) =>
  documents.reduce((count, document) => count + document.pendingFieldCount, 0);

function findTermsErrorCode({ draft, vehicle, requestedStart, today }) {
  if (!draft.type) return 'insurance_type_required';
  // After a lost reply the open application may be this draft's own; the idempotency key resolves that.
  const isAlreadyOpen = vehicle.openApplications.some(({ type }) => type === draft.type);
  if (isAlreadyOpen && !draft.isAwaitingReply) return 'application_already_open';
  if (
    needsVehicleValue({ draft, vehicle }) &&
    parseVehicleValue(getVehicleValueText({ draft, vehicle })).error
  )
    return 'vehicle_value_required';
  return parseRequestedStart(requestedStart, { today }).error;
}

export function findTermsBlocker(wizard) {
  const code = findTermsErrorCode(wizard);
  return code ? { step: 'type', text: getErrorText({ code }) } : null;
}

export function findDocumentsBlocker({ documents, missingKinds }) {
  if (missingKinds.length > 0) {
    return {
      step: 'documents',
      text: getText('wizard.missingDocuments', { names: formatDocumentNames(missingKinds) }),
    };
  }
  if (documents.some(({ extraction }) => extraction.status === 'pending')) {
    return { step: 'documents', text: getText('wizard.waitForReading') };
  }
  const count = countPendingFields(documents);
  return count > 0 ? { step: 'review', text: getText('wizard.fieldsToCheck', { count }) } : null;
}
