import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseBirthDate } from '../src/date-fields.js';
import { ERROR_MESSAGES } from '../src/messages.js';
import { parseVehicleValue } from '../src/money-fields.js';
import { parseFullName, parseMobile, parseNationalId } from '../src/person-fields.js';
import { parsePlateLetters, parsePlateNumber } from '../src/plate.js';
import { parseEmail, parseSignInCode } from '../src/sign-in-fields.js';
import { parseSequenceNumber, parseVehicleYear, parseVin } from '../src/vehicle-fields.js';
import { assertProperty, TODAY } from './support.js';

const TYPED_CASES = JSON.parse(readFileSync(new URL('typed-input.json', import.meta.url), 'utf8'));
const PARSERS = {
  email: parseEmail,
  code: parseSignInCode,
  fullName: parseFullName,
  nationalId: parseNationalId,
  mobile: parseMobile,
  birthDate: parseBirthDate,
  plateLetters: parsePlateLetters,
  plateNumber: parsePlateNumber,
  vin: parseVin,
  sequenceNumber: parseSequenceNumber,
  year: parseVehicleYear,
  valueSar: parseVehicleValue,
};

for (const { field, typed, expect: expected, why } of TYPED_CASES) {
  test(`${field}: ${why}`, () => {
    const result = PARSERS[field](typed, { today: TODAY });
    if (expected === null) assert.ok(result.error in ERROR_MESSAGES);
    else assert.equal(result.value, expected);
  });
}

for (const [field, parseInput] of Object.entries(PARSERS)) {
  test(`${field}: any input yields a value or a known error code`, () => {
    assertProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.double()), (input) => {
      const { value, error } = parseInput(input, { today: TODAY });
      assert.ok(value !== undefined || error in ERROR_MESSAGES);
    });
  });
}
