import { findApplicationWarnings } from '@mizalla/rules/application-warnings';
import {
  DOCUMENT_FIELDS,
  getDefaultDocumentFields,
  isLowConfidence,
} from '@mizalla/rules/document-fields';
import { formatFieldValue } from './fieldValues';

/** Resolves each field of a draft document: typed text, else the extraction, else known facts. */
export function describeDraftDocument(
  kind,
  { media, extraction, typedFields, previousTypedFields = {}, isSavedWithVehicle },
  { profile, vehicle, today },
) {
  const defaultValues = getDefaultDocumentFields(kind, { profile, vehicle });

  const fields = Object.entries(DOCUMENT_FIELDS[kind]).map(
    ([key, { parseInput, isRequired = false }]) => {
      const extractedField = extraction.fields[key];
      const fallbackText = previousTypedFields[key] ?? formatFieldValue(key, defaultValues[key]);
      // The user already corrected this file's unclear values in the vehicle form.
      const isSuperseded =
        isSavedWithVehicle &&
        extractedField &&
        isLowConfidence(extractedField) &&
        fallbackText !== '';
      const initialText =
        extractedField && !isSuperseded
          ? formatFieldValue(key, extractedField.value)
          : fallbackText;
      // A fallback must not pass for a value that was read from the document.
      const isUnverified = extractedField
        ? isLowConfidence(extractedField)
        : extraction.status === 'done' && fallbackText !== '';
      const text = typedFields[key] ?? initialText;
      const { value, error } = parseInput(text, { today });
      return {
        key,
        text,
        value,
        isRequired,
        errorCode: error === 'required' && !isRequired ? undefined : error,
        needsCheck: isUnverified && !(key in typedFields),
        // Independent of typing, so that cards do not move or close while the user edits them.
        neededReview: isUnverified || (isRequired && initialText === ''),
      };
    },
  );

  return {
    kind,
    media,
    extraction,
    fields,
    needsManualEntry: extraction.status === 'unread' || extraction.status === 'failed',
    neededReview: fields.some((field) => field.neededReview),
    pendingFieldCount: fields.filter((field) => field.errorCode || field.needsCheck).length,
  };
}

/** Returns the valid, normalised fields of each document as strings. */
export function collectApplicantData(documents) {
  const collectValues = (fields) =>
    Object.fromEntries(
      fields.filter(({ value }) => value).map(({ key, value }) => [key, String(value)]),
    );
  return Object.fromEntries(documents.map(({ kind, fields }) => [kind, collectValues(fields)]));
}

export function findDraftWarnings({ documents, profile, vehicle, requestedStart, today }) {
  return findApplicationWarnings({
    documents: Object.fromEntries(documents.map(({ kind, media }) => [kind, media])),
    applicantData: collectApplicantData(documents),
    applicant: profile,
    vehicle,
    requestedStart,
    existingPolicies: vehicle.policies,
    today,
  });
}

export const sortByReviewNeed = (items) =>
  [...items].sort((first, second) => Number(second.neededReview) - Number(first.neededReview));
