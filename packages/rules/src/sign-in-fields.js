import { SIGN_IN_CODE_LENGTH } from './constants.js';
import { cleanIdentifier, cleanText } from './text.js';

const MAX_EMAIL_LENGTH = 254;

// One bare address: commas, quotes and angle brackets could add recipients or headers.
const EMAIL_PATTERN = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

export function parseEmail(input) {
  const value = cleanText(input).toLowerCase();
  if (value === '') return { error: 'required' };
  const isValid = value.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(value);
  return isValid ? { value } : { error: 'email_invalid' };
}

export function parseSignInCode(input) {
  const value = cleanIdentifier(input);
  const isValid = value.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(value);
  return isValid ? { value } : { error: 'code_format' };
}
