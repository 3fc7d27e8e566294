import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';

// The library bundles ICU's Umm al-Qura table, so every JavaScript engine converts identically.
const CALENDARS = { gregorian: new GregorianCalendar(), hijri: new IslamicUmalquraCalendar() };

/** Returns 'hijri' or 'gregorian', or null for a year that is plausible in neither. */
export function detectCalendar(year) {
  if (year >= 1343 && year <= 1500) return 'hijri';
  if (year >= 1900 && year <= 2100) return 'gregorian';
  return null;
}

/** Returns the Gregorian ISO date, or null if that day does not exist in `calendar`. */
export function convertToIsoDate({ calendar, year, month, day }) {
  const date = new CalendarDate(CALENDARS[calendar], year, month, day);
  // CalendarDate clamps out-of-range parts instead of throwing.
  if (date.month !== month || date.day !== day) return null;
  return toCalendar(date, CALENDARS.gregorian).toString();
}

export function convertToHijri(isoDate) {
  const { year, month, day } = toCalendar(parseDate(isoDate), CALENDARS.hijri);
  return { year, month, day };
}
