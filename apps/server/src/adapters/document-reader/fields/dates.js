import { parseDate } from '@mizalla/rules/date-fields';
import { countDaysBetween } from '@mizalla/rules/dates';
import { sortBy } from 'es-toolkit';
import { DOUBTFUL_CONFIDENCE, electValue, UNLABELLED_CEILING } from './elect-value.js';
import { isArabic } from './fuzzy-text.js';
import { getNumbers } from './numbers.js';
import { getWordRuns, joinWords } from './words.js';

const DAYS_PER_YEAR = 365.25;
const DATE_DIGIT_COUNT = 8;
const MAX_DATE_WORDS = 4;
const MIN_MONTH_CONFIDENCE = 0.7;
const AMBIGUOUS_DATE_CEILING = 0.2;
const DATE_LABELS = ['birthDate', 'expiryDate', 'otherDate'];

// In years from today. No other date on a card falls in the `distinctive` range.
const DATE_RANGES = {
  birthDate: { plausible: [-110, -14], distinctive: [-100, -21] },
  expiryDate: { plausible: [-14, 21], distinctive: [0, 11] },
};

/** Returns a date's digits if it has all eight, so that a missed or misread slash does no harm. */
function removeSeparators(text) {
  const match =
    /^(\d{4})[\D17](\d\d)[\D17](\d\d)$/.exec(text) ??
    /^(\d\d)[\D17](\d\d)[\D17](\d{4})$/.exec(text);
  const digits = match?.slice(1).join('') ?? text.replace(/\D/g, '');
  return digits.length === DATE_DIGIT_COUNT ? digits : undefined;
}

/** Returns the possible dates that have spaces or a month's name: 14 MAR 1987, ١٤ رجب ١٤٠٧. */
function getSpacedDates(cell, numbers) {
  const monthWords = [...cell.latinWords, ...(cell.arabicReadings[0] ?? [])].filter(
    ({ text, confidence }) => /^\D{2,}$/.test(text) && confidence > MIN_MONTH_CONFIDENCE,
  );
  const words = sortBy([...numbers, ...monthWords], ['left']);
  const readingOrder = words.some(({ text }) => isArabic(text)) ? words.toReversed() : words;
  return getWordRuns(readingOrder, MAX_DATE_WORDS)
    .filter((run) => run.length > 1)
    .map((run) => joinWords(run));
}

function getDates(cell) {
  const numbers = getNumbers(cell);
  const separatedNumbers = numbers.filter(({ text }) => /\D/.test(text));
  return [...separatedNumbers, ...getSpacedDates(cell, numbers)].map(({ text, confidence }) => {
    const hasMonthName = /\p{L}/u.test(text);
    const digits = hasMonthName ? undefined : removeSeparators(text);
    return {
      value: parseDate(digits ?? text).value,
      confidence,
      label: cell.label,
      isComplete: hasMonthName || Boolean(digits),
    };
  });
}

/** Extracts `fieldName`, which is 'birthDate' or 'expiryDate', from dates in either calendar. */
export function extractDate({ cells }, fieldName, today) {
  const { plausible, distinctive } = DATE_RANGES[fieldName];
  const isInRange = (date, [minYears, maxYears]) => {
    const years = countDaysBetween(today, date) / DAYS_PER_YEAR;
    return years > minYears && years < maxYears;
  };
  const getCeiling = ({ value, label, isComplete }) => {
    // A one-digit day or month may be a two-digit one with a digit missed.
    if (!isComplete) return DOUBTFUL_CONFIDENCE;
    if (label === fieldName) return 1;
    return isInRange(value, distinctive) ? UNLABELLED_CEILING : AMBIGUOUS_DATE_CEILING;
  };

  const votes = cells
    .filter(({ label }) => label === fieldName || !DATE_LABELS.includes(label))
    .flatMap(getDates)
    .filter(({ value }) => value && isInRange(value, plausible))
    .map((date) => ({ ...date, ceiling: getCeiling(date) }));
  return electValue(votes);
}
