import { parseDate } from '@mizalla/rules/date-fields';
import { parseNationalId } from '@mizalla/rules/person-fields';
import { parsePlateLetters } from '@mizalla/rules/plate';
import { parseVin } from '@mizalla/rules/vehicle-fields';
import { Platform } from 'react-native';
import { getText } from '../../content';
import { describeDateConversion } from '../../utils/fieldValues';

const DIGITS = { inputMode: 'numeric', direction: 'ltr' };
const MONEY = { ...DIGITS, suffix: getText('fields.currency') };
const LATIN_CODE = {
  autoCapitalize: 'characters',
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  direction: 'ltr',
};
const DATE = {
  // The keypads that have a slash key.
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }),
  direction: 'ltr',
  parseInput: parseDate,
  hint: getText('fields.dateHint'),
};

// No preset sets maxLength, which would silently cut pasted text that has separators.
const PRESETS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', direction: 'ltr' },
  fullName: { autoComplete: 'name' },
  nationalId: { ...DIGITS, parseInput: parseNationalId },
  ownerId: { ...DIGITS, parseInput: parseNationalId },
  mobile: {
    inputMode: 'tel',
    autoComplete: 'tel',
    direction: 'ltr',
    hint: getText('fields.mobileHint'),
  },
  birthDate: DATE,
  expiryDate: DATE,
  registrationExpiryDate: DATE,
  plateLetters: { parseInput: parsePlateLetters },
  plateNumber: DIGITS,
  year: DIGITS,
  vin: { ...LATIN_CODE, parseInput: parseVin },
  sequenceNumber: DIGITS,
  valueSar: MONEY,
  premiumSar: MONEY,
  deductibleSar: MONEY,
  limitSar: MONEY,
  policyNumber: LATIN_CODE,
  reason: { multiline: true },
  message: { multiline: true },
};

/** Returns a field's label, keyboard, hint and warning, the same in every form. */
export function getFieldPreset(fieldKey, value) {
  const { parseInput, hint, ...inputProps } = PRESETS[fieldKey] ?? {};
  const parsed = parseInput?.(value) ?? {};
  return {
    ...inputProps,
    label: getText(`fields.${fieldKey}`),
    hint: parsed.calendar ? describeDateConversion(parsed) : hint,
    warning: parsed.warning && getText(`warnings.${parsed.warning}`),
  };
}
