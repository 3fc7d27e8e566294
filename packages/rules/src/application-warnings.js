import { countDaysBetween } from './dates.js';
import { findOverlappingPolicy } from './policy-dates.js';
import { areNamesEquivalent } from './text.js';

// Umm al-Qura tables differ by up to two days for dates before 2000.
const HIJRI_TOLERANCE_DAYS = 2;

const isValueMismatch = (actual, expected) => Boolean(actual && expected) && actual !== expected;
const isNameMismatch = (actual, expected) =>
  Boolean(actual && expected) && !areNamesEquivalent(actual, expected);
const isPastDate = (date, today) => Boolean(date) && date < today;

function checkPersonalDocument(kind, fields = {}, { applicant, today }) {
  const birthDateGapDays = fields.birthDate
    ? Math.abs(countDaysBetween(fields.birthDate, applicant.birthDate))
    : 0;
  return {
    [`${kind}_id_mismatch`]: isValueMismatch(fields.nationalId, applicant.nationalId),
    [`${kind}_name_mismatch`]: isNameMismatch(fields.fullName, applicant.fullName),
    [`${kind}_birth_date_mismatch`]: birthDateGapDays > HIJRI_TOLERANCE_DAYS,
    [`${kind}_expired`]: isPastDate(fields.expiryDate, today),
  };
}

function checkRegistration(fields = {}, { applicant, vehicle, today }) {
  const hasOtherName = isNameMismatch(fields.ownerName, applicant.fullName);
  const hasOtherOwner = fields.ownerId
    ? isValueMismatch(fields.ownerId, applicant.nationalId)
    : hasOtherName;
  return {
    registration_other_owner: hasOtherOwner,
    registration_name_mismatch: hasOtherName && !hasOtherOwner,
    registration_plate_mismatch:
      isValueMismatch(fields.plateLetters, vehicle.plateLetters) ||
      isValueMismatch(fields.plateNumber, vehicle.plateNumber),
    registration_vin_mismatch: isValueMismatch(fields.vin, vehicle.vin),
    registration_sequence_mismatch: isValueMismatch(fields.sequenceNumber, vehicle.sequenceNumber),
    registration_expired: isPastDate(fields.expiryDate, today),
  };
}

function checkStartDate({ requestedStart, existingPolicies = [], today }) {
  if (!requestedStart) return {};
  return {
    start_date_passed: isPastDate(requestedStart, today),
    dates_already_covered: findOverlappingPolicy(existingPolicies, requestedStart) !== null,
  };
}

function checkFiles({ documents = {} }) {
  return { pdf_cannot_be_opened: Object.values(documents).some((file) => file.pageCount === null) };
}

function listFailedChecks(documentKind, checks) {
  return Object.keys(checks)
    .filter((code) => checks[code])
    .map((code) => ({ code, documentKind }));
}

/**
 * Lists the inconsistencies shown to both applicant and reviewer. None of them blocks.
 * @param {object} context `applicantData` (normalised), `applicant`, `vehicle`, `today`, and
 *   optionally `documents`, `requestedStart` and `existingPolicies`.
 * @returns {{code: string, documentKind: string|null}[]} `code` is a key of WARNING_MESSAGES.
 */
export function findApplicationWarnings(context) {
  const { license, registration, identity } = context.applicantData;
  return [
    ...listFailedChecks('license', checkPersonalDocument('license', license, context)),
    ...listFailedChecks('registration', checkRegistration(registration, context)),
    ...listFailedChecks('identity', checkPersonalDocument('identity', identity, context)),
    ...listFailedChecks(null, checkFiles(context)),
    ...listFailedChecks(null, checkStartDate(context)),
  ];
}
