import { MIN_VEHICLE_YEAR, parseVehicleYear } from '@mizalla/rules/vehicle-fields';
import { DOUBTFUL_CONFIDENCE, electValue } from './elect-value.js';
import { getNumbers } from './numbers.js';

const VIN_YEAR_INDEX = 9;
const VIN_YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';

/** Many manufacturers encode the model year in the VIN, so a match confirms a reading. */
function isEncodedInVin(year, vin) {
  return (
    vin?.[VIN_YEAR_INDEX] === VIN_YEAR_CODES[(year - MIN_VEHICLE_YEAR) % VIN_YEAR_CODES.length]
  );
}

export function extractYear({ cells }, vin, today) {
  const votes = cells
    .filter(({ label }) => [undefined, 'year', 'model'].includes(label))
    .flatMap(getNumbers)
    .filter(({ text }) => parseVehicleYear(text, { today }).value)
    .flatMap(({ text, confidence, label }) => {
      const vote = { value: text, confidence, ceiling: label ? 1 : DOUBTFUL_CONFIDENCE };
      return isEncodedInVin(Number(text), vin) ? [vote, { value: text, confidence: 0.5 }] : [vote];
    });
  return electValue(votes);
}
