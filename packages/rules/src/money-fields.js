import { cleanText } from './text.js';

const CURRENCY_NAMES = /ر[يی]ال(ات|ًا|اً|ا)?( سعودي)?|ر\.? ?س\.?|SAR|SR|\u20C1/gi;
const GROUP_SEPARATORS = /[,،٬' ]/g;

function parseWholeRiyals(input) {
  const text = cleanText(input).replace(CURRENCY_NAMES, '').trim();
  if (text === '') return { error: 'required' };
  if (/^[\p{Pd}\u2212]|[\p{Pd}\u2212]$/u.test(text)) return { error: 'amount_negative' };

  const match = /^(\d[\d,]*)(?:[.٫](\d+))?$/.exec(text.replace(GROUP_SEPARATORS, ','));
  if (!match) return { error: 'amount_invalid' };

  const [, integerPart, fractionPart = ''] = match;
  // In 85.000 the dot may group thousands, and in 85,50 the comma may be a decimal point.
  const hasValidGrouping = /^(\d+|\d{1,3}(,\d{3})+)$/.test(integerPart);
  if (!hasValidGrouping || fractionPart.length === 3) return { error: 'amount_ambiguous' };
  if (Number(fractionPart) !== 0) return { error: 'amount_fractional' };
  return { value: Number(integerPart.replaceAll(',', '')) };
}

function createAmountParser({ maxAmount, tooLargeError, isZeroAllowed = false }) {
  return (input) => {
    const result = parseWholeRiyals(input);
    if (result.value === 0 && !isZeroAllowed) return { error: 'amount_zero' };
    return result.value > maxAmount ? { error: tooLargeError } : result;
  };
}

export const parseVehicleValue = createAmountParser({
  maxAmount: 20_000_000,
  tooLargeError: 'vehicle_value_too_large',
});

export const parsePremium = createAmountParser({
  maxAmount: 1_000_000,
  tooLargeError: 'amount_too_large',
});

export const parseDeductible = createAmountParser({
  maxAmount: 1_000_000,
  tooLargeError: 'amount_too_large',
  isZeroAllowed: true,
});

export const parseCoverageLimit = createAmountParser({
  maxAmount: 100_000_000,
  tooLargeError: 'coverage_limit_too_large',
});
