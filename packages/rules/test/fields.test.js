import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, formatNumber, formatTime, localizeDigits } from '../src/formatting.js';
import { parseDeductible, parsePremium, parseVehicleValue } from '../src/money-fields.js';
import { parseNationalId } from '../src/person-fields.js';
import { parsePlate, parsePlateLetters } from '../src/plate.js';
import { parseApplicationReference, parsePolicyNumber } from '../src/reference-fields.js';
import { areNamesEquivalent, cleanMultilineText, cleanText } from '../src/text.js';
import { findMakeByVin } from '../src/vehicle-catalogue.js';
import { parseVin } from '../src/vehicle-fields.js';
import { assertProperty } from './support.js';

test('cleaning text twice equals cleaning it once', () => {
  assertProperty(fc.string({ unit: 'binary' }), (input) => {
    assert.equal(cleanText(cleanText(input)), cleanText(input));
  });
});

test('cleaning removes NUL and lone surrogates', () => {
  assert.equal(cleanText('a\u0000b\ud800c'), 'abc');
});

test('multiline text keeps its line breaks', () => {
  assert.equal(cleanMultilineText(' سطر  أول \r\nسطر ٢\n'), 'سطر أول\nسطر 2');
});

test('names match across hamza, spacing and lineage words', () => {
  assert.ok(areNamesEquivalent('نورة بنت عبد الله الأحمدي', 'نوره عبدالله الاحمدى'));
});

test('different names do not match', () => {
  assert.ok(!areNamesEquivalent('سالم ناصر', 'سالم منصور'));
});

for (const [parseInput, input, expectedWarning] of [
  [parseNationalId, '1000000000', 'national_id_check_digit'],
  [parseNationalId, '1670193232', undefined],
  [parseVin, '1HGCM82633A004353', 'vin_check_digit'],
  [parseVin, '1HGCM82633A004352', undefined],
  [parsePlateLetters, 'رسف', 'plate_letters_unusual'],
]) {
  test(`${parseInput.name}(${input}) has warning ${expectedWarning}`, () => {
    const { value, warning } = parseInput(input);
    assert.deepEqual([value, warning], [input, expectedWarning]);
  });
}

for (const input of ['ر س د ٤٨٢١', '4821 رسد', '4821 dsr', 'DSR-4821']) {
  test(`the whole plate "${input}" is parsed`, () => {
    assert.deepEqual(parsePlate(input).value, { plateLetters: 'رسد', plateNumber: '4821' });
  });
}

for (const [input, expectedError] of [
  ['85.000', 'amount_ambiguous'],
  ['85,50', 'amount_ambiguous'],
  [1200.5, 'amount_fractional'],
  [-1, 'amount_negative'],
  [0, 'amount_zero'],
  [1e12, 'amount_too_large'],
  ['ألفان', 'amount_invalid'],
]) {
  test(`the premium ${input} is refused as ${expectedError}`, () => {
    assert.equal(parsePremium(input).error, expectedError);
  });
}

test('a deductible may be zero', () => {
  assert.equal(parseDeductible('٠').value, 0);
});

test('a formatted amount parses back to itself', () => {
  assertProperty(fc.integer({ min: 1, max: 20_000_000 }), (amount) => {
    assert.equal(parseVehicleValue(`${formatNumber(amount)} ر.س`).value, amount);
  });
});

test('whole millions are formatted in words', () => {
  assert.equal(formatMoney(10_000_000), '١٠ ملايين ر.س');
});

test('times are formatted in Riyadh time', () => {
  assert.equal(formatTime('2027-01-07T21:05:00Z'), '١٢:٠٥ ص');
});

test('words with Latin letters keep Latin digits', () => {
  assert.equal(localizeDigits('تويوتا RAV4 موديل 2023'), 'تويوتا RAV4 موديل ٢٠٢٣');
});

test('a reference is parsed without its prefix and in lower case', () => {
  assert.equal(parseApplicationReference('٧k3m9q').value, 'APP-7K3M9Q');
});

test('a policy number keeps its dashes', () => {
  assert.equal(parsePolicyNumber(' sh–٢٧-100214 ').value, 'SH-27-100214');
});

test('the longer VIN prefix decides the make', () => {
  assert.deepEqual(
    ['jtdzz9ab5k0000123', 'JTHZZ9AB5K0000123'].map((vin) => findMakeByVin(vin).englishName),
    ['Toyota', 'Lexus'],
  );
});
