import { cleanIdentifier, cleanText } from './text.js';

const MAX_NAME_LENGTH = 100;

export function parseFullName(input) {
  const value = cleanText(input);
  if (value === '') return { error: 'required' };
  if (value.length > MAX_NAME_LENGTH) return { error: 'name_too_long' };
  const isName = /^\p{L}[\p{L}\p{M} .'’-]+$/u.test(value);
  return isName ? { value } : { error: 'name_invalid' };
}

export function hasValidLuhnDigit(digits) {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const weighted = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return sum + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return checksum % 10 === 0;
}

export function parseNationalId(input) {
  const value = cleanIdentifier(input);
  if (value === '') return { error: 'required' };
  if (/\D/.test(value)) return { error: 'digits_only' };
  if (!/^[12]/.test(value)) return { error: 'national_id_prefix' };
  if (value.length !== 10) return { error: 'national_id_length' };
  return hasValidLuhnDigit(value) ? { value } : { value, warning: 'national_id_check_digit' };
}

function cleanPhoneNumber(input) {
  return cleanIdentifier(input).replace(/[().]/g, '');
}

export function parseMobile(input) {
  const phoneNumber = cleanPhoneNumber(input);
  if (phoneNumber === '') return { error: 'required' };
  if (!/^\+?\d+$/.test(phoneNumber)) return { error: 'digits_only' };

  const localNumber = phoneNumber.replace(/^(\+|00)?966/, '');
  if (/^(\+|00)/.test(localNumber)) return { error: 'mobile_country' };

  const value = localNumber.replace(/^5/, '05');
  if (!value.startsWith('05')) return { error: 'mobile_prefix' };
  return value.length === 10 ? { value } : { error: 'mobile_length' };
}

/** Parses an organisation's number, which may be a landline, toll-free or international. */
export function parseContactPhone(input) {
  const value = cleanPhoneNumber(input);
  return /^\+?\d{3,15}$/.test(value) ? { value } : { error: 'phone_invalid' };
}
