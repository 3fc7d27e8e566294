import { convertToIsoDate, detectCalendar } from './calendars.js';
import { getStartDateRange } from './policy-dates.js';
import { cleanText, foldText } from './text.js';

// prettier-ignore
export const ARABIC_MONTH_NAMES = [
  'يناير', 'فبراير', 'مارس', 'أبريل', 'مايو', 'يونيو',
  'يوليو', 'أغسطس', 'سبتمبر', 'أكتوبر', 'نوفمبر', 'ديسمبر',
];
// prettier-ignore
const ENGLISH_MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
// prettier-ignore
const HIJRI_MONTH_NAMES = [
  ['محرم'], ['صفر'], ['ربيع الأول'], ['ربيع الآخر', 'ربيع الثاني'],
  ['جمادى الأولى', 'جمادى الأول'], ['جمادى الآخرة', 'جمادى الآخر', 'جمادى الثانية', 'جمادى الثاني'],
  ['رجب'], ['شعبان'], ['رمضان'], ['شوال'], ['ذو القعدة', 'ذي القعدة'], ['ذو الحجة', 'ذي الحجة'],
];
const MONTH_SPELLINGS = {
  gregorian: ENGLISH_MONTH_NAMES.map((name, index) => [
    name,
    name.slice(0, 3),
    ARABIC_MONTH_NAMES[index],
  ]),
  hijri: HIJRI_MONTH_NAMES,
};

const ERA_SUFFIX = / ?(هـ?|م|AH|AD)\.?$/i;
const SEPARATORS = /[\s/\\.,،٫\p{Pd}]+/gu;

// Unseparated digits come from number pads that have no slash key.
const DATE_LAYOUTS = [
  /^(?<day>\d{1,2}) (?<month>\d{1,2}|\D+) (?<year>\d{4})$/,
  /^(?<year>\d{4}) (?<month>\d{1,2}) (?<day>\d{1,2})$/,
  /^(?<month>\D+) (?<day>\d{1,2}) (?<year>\d{4})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
];

function getMonthNumber(monthText, calendar) {
  if (/^\d+$/.test(monthText)) return Number(monthText);
  const monthIndex = MONTH_SPELLINGS[calendar].findIndex((spellings) =>
    spellings.map(foldText).includes(foldText(monthText)),
  );
  return monthIndex + 1;
}

function parseDateParts(parts) {
  const year = Number(parts.year);
  const calendar = detectCalendar(year);
  if (!calendar) return { error: 'date_year' };

  const month = getMonthNumber(parts.month, calendar);
  if (month < 1 || month > 12) return { error: 'date_month' };

  const value = convertToIsoDate({ calendar, year, month, day: Number(parts.day) });
  return value ? { value, calendar } : { error: 'date_day' };
}

/** Parses a Gregorian or Hijri date. A successful result also names the typed `calendar`. */
export function parseDate(input) {
  const text = cleanText(input).replace(ERA_SUFFIX, '').replace(SEPARATORS, ' ').trim();
  if (text === '') return { error: 'required' };
  if (/^\d{1,2} \d{1,2} \d{1,2}$/.test(text)) return { error: 'date_year' };

  const results = DATE_LAYOUTS.map((layout) => layout.exec(text))
    .filter(Boolean)
    .map((match) => parseDateParts(match.groups));
  // At most one layout is valid: no accepted year starts with a month number.
  return results.find((result) => result.value) ?? results[0] ?? { error: 'date_format' };
}

export function parseBirthDate(input, { today }) {
  const result = parseDate(input);
  return result.value >= today ? { error: 'birth_date_future' } : result;
}

export function parseRequestedStart(input, { today }) {
  const result = parseDate(input);
  const { minDate, maxDate } = getStartDateRange(today);
  if (result.value < minDate) return { error: 'start_date_past' };
  if (result.value > maxDate) return { error: 'start_date_too_late' };
  return result;
}
