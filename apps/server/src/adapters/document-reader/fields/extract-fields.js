import { pickBy } from 'es-toolkit';
import {
  extractColour,
  extractLicenseType,
  extractMake,
  extractModel,
} from './catalogue-values.js';
import { extractDate } from './dates.js';
import { detectKind } from './document-kind.js';
import { extractNationalId, extractSequenceNumber, extractVin } from './identifiers.js';
import { analyzeLayout } from './layout.js';
import { extractPersonName } from './person-name.js';
import { extractPlate } from './plate.js';
import { extractYear } from './vehicle-year.js';

function extractIdentityFields(layout, today) {
  return {
    fullName: extractPersonName(layout),
    nationalId: extractNationalId(layout),
    birthDate: extractDate(layout, 'birthDate', today),
    expiryDate: extractDate(layout, 'expiryDate', today),
  };
}

function extractLicenseFields(layout, today) {
  return { ...extractIdentityFields(layout, today), licenseType: extractLicenseType(layout) };
}

function extractRegistrationFields(layout, today) {
  const vin = extractVin(layout);
  const make = extractMake(layout, vin?.value);
  return {
    ownerName: extractPersonName(layout),
    ownerId: extractNationalId(layout),
    ...extractPlate(layout),
    make,
    model: extractModel(layout, make?.value),
    year: extractYear(layout, vin?.value, today),
    colour: extractColour(layout),
    vin,
    sequenceNumber: extractSequenceNumber(layout),
    expiryDate: extractDate(layout, 'expiryDate', today),
  };
}

const EXTRACTORS = {
  identity: extractIdentityFields,
  license: extractLicenseFields,
  registration: extractRegistrationFields,
};

/** A receipt or a letter also has names, dates and numbers, but no card heading or identifier. */
function isDocument({ captionNames }, kind, fields) {
  const hasIdentifier = ['nationalId', 'ownerId', 'vin', 'birthDate'].some((key) => key in fields);
  return captionNames.has(kind) || (hasIdentifier && Object.keys(fields).length >= 3);
}

/** Turns the Lines of a document submitted as `kind` into `{ fields, detectedKind }`. */
export function extractFields(lines, { kind, today }) {
  const layout = analyzeLayout(lines);
  const detectedKind = detectKind(layout, kind);
  const fields = pickBy(EXTRACTORS[detectedKind](layout, today), Boolean);
  if (!isDocument(layout, detectedKind, fields)) return { fields: {}, detectedKind: null };
  return { fields: detectedKind === kind ? fields : {}, detectedKind };
}
