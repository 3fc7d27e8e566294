import { cleanIdentifier, cleanText } from './text.js';

/** Parses an application reference, typed with or without its APP- prefix. */
export function parseApplicationReference(input) {
  const match = /^(?:APP)?([A-Z0-9]{6})$/.exec(cleanIdentifier(input).toUpperCase());
  return match ? { value: `APP-${match[1]}` } : { error: 'invalid_value' };
}

/** Dashes and slashes are part of an insurer's policy number, so they are kept. */
export function parsePolicyNumber(input) {
  const value = cleanText(input)
    .toUpperCase()
    .replaceAll(' ', '')
    .replace(/\p{Pd}/gu, '-');
  if (value === '') return { error: 'required' };
  return /^[A-Z0-9][A-Z0-9/._-]{0,49}$/.test(value) ? { value } : { error: 'policy_number_format' };
}
