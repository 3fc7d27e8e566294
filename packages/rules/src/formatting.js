import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getRiyadhDateTime } from './dates.js';
import { convertToArabicDigits } from './text.js';

const MILLION = 1_000_000;

/** Formats an ISO date as dd/MM/yyyy in Arabic-Indic digits. */
export function formatDate(isoDate) {
  return convertToArabicDigits(lightFormat(parseISO(isoDate), 'dd/MM/yyyy'));
}

/** Formats Riyadh's time at `instant` on a 12-hour clock. */
export function formatTime(instant) {
  const [hours, minutes] = getRiyadhDateTime(instant).split('T')[1].split(':');
  const period = Number(hours) < 12 ? 'ص' : 'م';
  return convertToArabicDigits(`${Number(hours) % 12 || 12}:${minutes} ${period}`);
}

export function formatNumber(integer) {
  return convertToArabicDigits(String(integer).replace(/\B(?=(\d{3})+$)/g, '٬'));
}

function formatMillions(millionCount) {
  if (millionCount === 1) return 'مليون';
  if (millionCount === 2) return 'مليونا';
  return `${formatNumber(millionCount)} ${millionCount <= 10 ? 'ملايين' : 'مليون'}`;
}

/** Whole millions are written in words, because a run of Arabic-Indic zeros is hard to count. */
export function formatMoney(amountSar) {
  const isWholeMillions = amountSar >= MILLION && amountSar % MILLION === 0;
  return `${isWholeMillions ? formatMillions(amountSar / MILLION) : formatNumber(amountSar)} ر.س`;
}

/** Converts digits to Arabic-Indic, except in words with Latin letters, such as a VIN or RAV4. */
export function localizeDigits(value) {
  const text = String(value);
  const isLatinText = /[a-z]/i.test(text) && !/[ء-ي]/.test(text);
  if (isLatinText) return text;
  return text.replace(/\S+/g, (word) => (/[a-z]/i.test(word) ? word : convertToArabicDigits(word)));
}

/** Wraps a left-to-right value so that it keeps its order inside an Arabic sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** An isolated ه resembles the digit ٥, so plates print it as هـ. */
export function formatPlateLetter(letter) {
  return letter === 'ه' ? 'هـ' : letter;
}

/** Letters are spaced so that they do not join into a word. */
export function formatPlateLetters(plateLetters) {
  return [...plateLetters].map(formatPlateLetter).join(' ');
}

export function formatPlate({ plateLetters, plateNumber }) {
  return `${formatPlateLetters(plateLetters)} ${convertToArabicDigits(plateNumber)}`;
}

export function formatVehicleName({ make, model }) {
  return `${localizeDigits(make)} ${localizeDigits(model)}`;
}
