import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { parseDate } from '@mizalla/rules/date-fields';
import { DOCUMENT_FIELDS } from '@mizalla/rules/document-fields';
import { generateCardContent } from '../../tools/specimen-generator/card-content.js';
import { createRandom } from '../../tools/synthetic-data/random.js';

function generateCards(kind) {
  const random = createRandom(1);
  return Array.from({ length: 200 }, () => generateCardContent(random, { kind, script: 'arabic' }));
}

for (const kind of DOCUMENT_KINDS) {
  test(`every expected ${kind} field passes the rules without a warning`, () => {
    for (const { fields } of generateCards(kind)) {
      for (const [key, { parseInput }] of Object.entries(DOCUMENT_FIELDS[kind])) {
        const { value, warning } = parseInput(fields[key], { today: '2027-01-08' });
        assert.deepEqual([key, String(value), warning], [key, fields[key], undefined]);
      }
    }
  });
}

test('a printed Hijri date converts to the expected expiry date', () => {
  for (const { rows, fields } of generateCards('license')) {
    const printedDates = rows.map(({ value }) => parseDate(value.arabic).value);
    assert.ok(printedDates.includes(fields.expiryDate), `${fields.expiryDate} is not printed`);
  }
});

test('a seed always gives the same cards', () => {
  assert.deepEqual(generateCards('registration'), generateCards('registration'));
});
