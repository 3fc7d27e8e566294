import { convertToHijri } from '@mizalla/rules/calendars';
import {
  formatDate,
  formatNumber,
  formatPlateLetters,
  localizeDigits,
} from '@mizalla/rules/formatting';
import { getText } from '../content';

/** Formats a stored value for display and editing. The result parses back to the same value. */
export function formatFieldValue(key, value) {
  if (value === undefined || value === null || value === '') return '';
  if (key.endsWith('Date')) return formatDate(value);
  if (key.endsWith('Sar')) return formatNumber(value);
  if (key === 'plateLetters') return formatPlateLetters(value);
  return key === 'vin' ? value : localizeDigits(value);
}

export function formatFieldValues(keys, record) {
  return Object.fromEntries(keys.map((key) => [key, formatFieldValue(key, record[key])]));
}

/** States a typed date in the other calendar, so that the user can confirm the conversion. */
export function describeDateConversion({ value, calendar }) {
  if (calendar === 'hijri')
    return getText('fields.gregorianEquivalent', { date: formatDate(value) });
  const { year, month, day } = convertToHijri(value);
  const date = [day, month, year].map((part) => String(part).padStart(2, '0')).join('/');
  return getText('fields.hijriEquivalent', { date: localizeDigits(date) });
}
