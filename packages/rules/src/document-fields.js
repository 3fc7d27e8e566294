import { CONFIDENCE_THRESHOLD } from './constants.js';
import { parseBirthDate, parseDate } from './date-fields.js';
import { parseFullName, parseNationalId } from './person-fields.js';
import { parsePlateLetters, parsePlateNumber } from './plate.js';
import { parseShortText } from './text-fields.js';
import { parseSequenceNumber, parseVehicleYear, parseVin } from './vehicle-fields.js';

const MAX_CONFIDENCE_WITH_WARNING = 0.5;

/** The fields of each document kind, in display order. */
export const DOCUMENT_FIELDS = {
  identity: {
    fullName: { parseInput: parseFullName, isRequired: true },
    nationalId: { parseInput: parseNationalId, isRequired: true },
    birthDate: { parseInput: parseBirthDate, isRequired: true },
    expiryDate: { parseInput: parseDate },
  },
  license: {
    fullName: { parseInput: parseFullName, isRequired: true },
    nationalId: { parseInput: parseNationalId, isRequired: true },
    birthDate: { parseInput: parseBirthDate },
    expiryDate: { parseInput: parseDate, isRequired: true },
    licenseType: { parseInput: parseShortText },
  },
  registration: {
    ownerName: { parseInput: parseFullName },
    ownerId: { parseInput: parseNationalId },
    plateLetters: { parseInput: parsePlateLetters, isRequired: true },
    plateNumber: { parseInput: parsePlateNumber, isRequired: true },
    make: { parseInput: parseShortText, isRequired: true },
    model: { parseInput: parseShortText, isRequired: true },
    year: { parseInput: parseVehicleYear, isRequired: true },
    colour: { parseInput: parseShortText },
    vin: { parseInput: parseVin, isRequired: true },
    sequenceNumber: { parseInput: parseSequenceNumber, isRequired: true },
    expiryDate: { parseInput: parseDate },
  },
};

export function isLowConfidence({ confidence }) {
  return confidence < CONFIDENCE_THRESHOLD;
}

/**
 * Applies the input rules to a reader's output. Unknown keys and invalid values are dropped, and a
 * value with a warning, such as a failed check digit, is capped below the confidence threshold.
 */
export function sanitizeExtractedFields(kind, extractedFields, { today }) {
  const sanitizedFields = {};
  for (const [key, { parseInput }] of Object.entries(DOCUMENT_FIELDS[kind])) {
    const { value, warning, error } = parseInput(extractedFields[key]?.value, { today });
    if (error) continue;
    const maxConfidence = warning ? MAX_CONFIDENCE_WITH_WARNING : 1;
    const confidence = Math.min(extractedFields[key].confidence, maxConfidence);
    sanitizedFields[key] = { value: String(value), confidence };
  }
  return sanitizedFields;
}

/** Returns the required fields that the profile or vehicle already holds, as strings. */
export function getDefaultDocumentFields(kind, { profile, vehicle }) {
  const source = kind === 'registration' ? vehicle : profile;
  const entries = Object.entries(DOCUMENT_FIELDS[kind])
    .filter(([key, { isRequired }]) => isRequired && source?.[key])
    .map(([key]) => [key, String(source[key])]);
  return Object.fromEntries(entries);
}
