import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { convertToHijri } from '../src/calendars.js';
import { parseDate, parseRequestedStart } from '../src/date-fields.js';
import { addDays, getRiyadhDate } from '../src/dates.js';
import { formatDate } from '../src/formatting.js';
import { assertProperty, TODAY } from './support.js';

const dateArbitrary = fc.nat(36_500).map((dayCount) => addDays('1940-01-01', dayCount));

test('the date in Riyadh changes at 21:00 UTC', () => {
  assert.equal(getRiyadhDate('2027-02-28T20:59:59Z'), '2027-02-28');
  assert.equal(getRiyadhDate('2027-02-28T21:00:00Z'), '2027-03-01');
});

test('a formatted date parses back to itself', () => {
  assertProperty(dateArbitrary, (date) => assert.equal(parseDate(formatDate(date)).value, date));
});

test('a Hijri date parses back to its Gregorian date', () => {
  assertProperty(dateArbitrary, (date) => {
    const { year, month, day } = convertToHijri(date);
    assert.deepEqual(parseDate(`${day}/${month}/${year}هـ`), { value: date, calendar: 'hijri' });
  });
});

test('Hijri conversion matches the Umm al-Qura calendar of Intl', () => {
  const formatter = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  assertProperty(dateArbitrary, (date) => {
    const [month, day, year] = formatter.format(new Date(date)).match(/\d+/g).map(Number);
    assert.deepEqual(convertToHijri(date), { year, month, day });
  });
});

for (const input of [
  '1990/3/15',
  '15.03.1990م',
  '15031990',
  '19900315',
  '١٥ مارس ١٩٩٠',
  '15-Mar-1990',
  'March 15, 1990',
  '١٧ شعبان ١٤١٠ هـ',
]) {
  test(`"${input}" is 15 March 1990`, () => {
    assert.equal(parseDate(input).value, '1990-03-15');
  });
}

for (const [input, expectedError] of [
  ['15/03/90', 'date_year'],
  ['03/15/1990', 'date_month'],
  ['31/04/1990', 'date_day'],
  ['أمس', 'date_format'],
]) {
  test(`"${input}" is refused as ${expectedError}`, () => {
    assert.equal(parseDate(input).error, expectedError);
  });
}

for (const [dayOffset, expectedError] of [
  [-1, 'start_date_past'],
  [0, undefined],
  [90, undefined],
  [91, 'start_date_too_late'],
]) {
  test(`a start ${dayOffset} days from today has error ${expectedError}`, () => {
    const { error } = parseRequestedStart(addDays(TODAY, dayOffset), { today: TODAY });
    assert.equal(error, expectedError);
  });
}
