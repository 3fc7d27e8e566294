import { parseDate } from '@mizalla/rules/date-fields';
import { countDaysBetween } from '@mizalla/rules/dates';
import { MIN_VEHICLE_YEAR, parseVehicleYear } from '@mizalla/rules/vehicle-fields';
import { DOUBTFUL, electValue } from './elect-value.js';
import { getNumbers } from './numbers.js';

const DAYS_PER_YEAR = 365.25;
const DATE_DIGIT_COUNT = 8;
const DATE_LABELS = ['birthDate', 'expiryDate', 'otherDate'];

// In years from today. No other date on a card falls in the `distinctive` range.
const DATE_RANGES = {
  birthDate: { plausible: [-110, -14], distinctive: [-100, -21] },
  expiryDate: { plausible: [-14, 21], distinctive: [0, 11] },
};

const VIN_YEAR_INDEX = 9;
const VIN_YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';

/** Returns a date's digits if it has all eight, so that a missed or misread slash does no harm. */
function removeSeparators(text) {
  const match =
    /^(\d{4})[\D17](\d\d)[\D17](\d\d)$/.exec(text) ??
    /^(\d\d)[\D17](\d\d)[\D17](\d{4})$/.exec(text);
  const digits = match?.slice(1).join('') ?? text.replace(/\D/g, '');
  return digits.length === DATE_DIGIT_COUNT ? digits : undefined;
}

/** Extracts `fieldName`, which is 'birthDate' or 'expiryDate', from dates in either calendar. */
export function extractDate({ cells }, fieldName, today) {
  const { plausible, distinctive } = DATE_RANGES[fieldName];
  const isInRange = (date, [minYears, maxYears]) => {
    const years = countDaysBetween(today, date) / DAYS_PER_YEAR;
    return years > minYears && years < maxYears;
  };
  const getCeiling = ({ value, label, text }) => {
    // A one-digit day or month may be a two-digit one with a digit missed.
    if (!removeSeparators(text)) return DOUBTFUL;
    if (label === fieldName) return 1;
    return isInRange(value, distinctive) ? 0.8 : 0.2;
  };

  const votes = cells
    .flatMap(getNumbers)
    .filter(
      ({ text, label }) => /\D/.test(text) && (label === fieldName || !DATE_LABELS.includes(label)),
    )
    .map((number) => ({
      ...number,
      value: parseDate(removeSeparators(number.text) ?? number.text).value,
    }))
    .filter(({ value }) => value && isInRange(value, plausible))
    .map((date) => ({ ...date, ceiling: getCeiling(date) }));
  return electValue(votes);
}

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
      const vote = { value: text, confidence, ceiling: label ? 1 : DOUBTFUL };
      return isEncodedInVin(Number(text), vin) ? [vote, { value: text, confidence: 0.5 }] : [vote];
    });
  return electValue(votes);
}
