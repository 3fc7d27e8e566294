import {
  findCatalogueEntry,
  findMakeByVin,
  VEHICLE_COLOURS,
} from '@mizalla/rules/vehicle-catalogue';
import { VEHICLE_MAKES } from '@mizalla/rules/vehicle-makes';
import { LICENSE_TYPES } from '../vocabulary/license-types.js';
import { extractCatalogueValue } from './catalogue-match.js';
import { DOUBTFUL_CONFIDENCE, UNLABELLED_CEILING } from './elect-value.js';

export function extractLicenseType(layout) {
  return extractCatalogueValue(layout, { labels: ['licenseType', 'type'], entries: LICENSE_TYPES });
}

export function extractColour(layout) {
  return extractCatalogueValue(layout, { labels: ['colour'], entries: VEHICLE_COLOURS });
}

export function extractMake(layout, vin) {
  return extractCatalogueValue(layout, {
    labels: ['make'],
    entries: VEHICLE_MAKES,
    isTransliterated: true,
    expectedEntry: findMakeByVin(vin),
  });
}

export function extractModel(layout, makeName) {
  const make = findCatalogueEntry(VEHICLE_MAKES, makeName);
  return extractCatalogueValue(layout, {
    labels: ['model', 'type'],
    entries: make?.models ?? VEHICLE_MAKES.flatMap(({ models }) => models),
    isTransliterated: true,
    unlabelledCeiling: make ? UNLABELLED_CEILING : DOUBTFUL_CONFIDENCE,
  });
}
