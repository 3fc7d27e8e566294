import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isLowConfidence } from '@mizalla/rules/document-fields';
import { extractFields } from '../../src/adapters/document-reader/fields/extract-fields.js';
import {
  buildLines,
  extractCard,
  printArabic,
  printArabicDigits,
  printLatin,
  printPlateLetters,
  TODAY,
} from './line-builders.js';

const HOLDER_ID = '2345678904';
const EMPLOYER_ID = '1000000008';
const HONDA_2003_VIN = '1HGCM82633A004352';

function assertConfident(field, expected) {
  assert.equal(field?.value, expected);
  assert.ok(!isLowConfidence(field), `confidence ${field.confidence} is under the threshold`);
}

function assertDoubtful(field, expected) {
  assert.equal(field?.value, expected);
  assert.ok(isLowConfidence(field), `confidence ${field.confidence} reaches the threshold`);
}

describe('labels', () => {
  // Both dates are in the past, so only their labels tell them apart.
  const issueDate = printLatin('01/02/2016');
  const expiryDate = printLatin('01/02/2026');
  const issueLabel = printArabic('تاريخ الإصدار');
  const expiryLabel = printArabic('تاريخ الانتهاء');
  const layouts = {
    'left of an Arabic label': [
      [expiryLabel, expiryDate],
      [issueLabel, issueDate],
    ],
    'right of an English label': [
      [issueDate, printLatin('Issued')],
      [expiryDate, printLatin('Valid Until')],
    ],
    'below its label': [
      [issueLabel, expiryLabel],
      [issueDate, expiryDate],
    ],
    'above its label': [[issueDate], [issueLabel], [], [expiryDate], [expiryLabel]],
    'joined to its label': [
      [printLatin('IssueDate:01/02/2016')],
      [printLatin('ExpiryDate:01/02/2026')],
    ],
    'beside a misread label': [
      [issueLabel, issueDate],
      [printArabic('تارخ الانهاء', 0.5), expiryDate],
    ],
  };
  for (const [position, rows] of Object.entries(layouts)) {
    test(`finds a value ${position}`, () => {
      assertConfident(extractCard('license', rows).expiryDate, '2026-02-01');
    });
  }
});

describe('national ID', () => {
  test("ignores the employer's ID", () => {
    const fields = extractCard('identity', [
      [printArabic('هوية صاحب العمل'), printLatin(EMPLOYER_ID)],
      [printArabic('رقم الإقامة'), printLatin(HOLDER_ID)],
    ]);
    assertConfident(fields.nationalId, HOLDER_ID);
  });

  test("stays empty when only the employer's ID is legible", () => {
    const fields = extractCard('identity', [
      [printArabic('رقم الإقامة')],
      [printArabic('هوية صاحب العمل'), printLatin(EMPLOYER_ID)],
    ]);
    assert.equal(fields.nationalId, undefined);
  });

  test('is doubtful when its check digit fails', () => {
    const fields = extractCard('identity', [[printArabic('رقم الهوية'), printLatin('2345678905')]]);
    assertDoubtful(fields.nationalId, '2345678905');
  });

  test('prefers the script whose check digit holds', () => {
    const fields = extractCard('identity', [
      [printArabic('رقم الهوية'), printArabicDigits(HOLDER_ID, 0.8), printLatin('No: 2345678905')],
    ]);
    assertConfident(fields.nationalId, HOLDER_ID);
  });
});

describe('dates', () => {
  const extractBirthDate = (...texts) =>
    extractCard('identity', [[printArabic('تاريخ الميلاد'), ...texts]]).birthDate;

  test('converts a Hijri date', () => {
    assertConfident(extractBirthDate(printArabicDigits('1420/09/24')), '2000-01-01');
  });

  test('trusts two weak readings that agree across calendars', () => {
    assertConfident(
      extractBirthDate(
        printArabicDigits('1420/09/24', 0.5),
        printLatin('Date of Birth 01/01/2000', 0.5),
      ),
      '2000-01-01',
    );
  });

  test('doubts two readings that disagree', () => {
    assertDoubtful(
      extractBirthDate(
        printArabicDigits('1421/09/24'),
        printLatin('Date of Birth 01/01/2000', 0.9),
      ),
      '2000-01-01',
    );
  });

  test('accepts a date with one slash missed', () => {
    assertConfident(extractBirthDate(printLatin('01/012000')), '2000-01-01');
  });

  test('reads a date with the name of its month', () => {
    assertConfident(extractBirthDate(printLatin('14 MAR 1987')), '1987-03-14');
  });

  test('drops a date that does not exist', () => {
    assert.equal(extractBirthDate(printLatin('31/02/2000')), undefined);
  });

  test('tells unlabelled birth and expiry dates from an issue date', () => {
    const fields = extractCard('license', [
      ['05/06/2024', '05/06/2034', '05/06/1990'].map((date) => printLatin(date)),
    ]);
    assert.deepEqual(
      [fields.birthDate.value, fields.expiryDate.value],
      ['1990-06-05', '2034-06-05'],
    );
  });
});

describe('name', () => {
  const extractName = (...rows) => extractCard('identity', rows).fullName;

  test('is found without a label', () => {
    assertConfident(
      extractName(
        [printArabic('يجب المحافظة على هذه الوثيقة')],
        [printArabic('فيصل بن نايف المطيري')],
      ),
      'فيصل بن نايف المطيري',
    );
  });

  test("is not the employer's", () => {
    const name = extractName(
      [printArabic('كريم وائل زيدان')],
      [],
      [printArabic('صاحب العمل'), printArabic('فيصل بن نايف بن سعود المطيري')],
    );
    assertConfident(name, 'كريم وائل زيدان');
  });

  test('keeps a family name that resembles a label', () => {
    assertConfident(extractName([printArabic('فيصل نايف المالكي')]), 'فيصل نايف المالكي');
  });

  test('restores dropped letters from the Latin spelling', () => {
    const name = extractName(
      [printArabic('كريم مود زيدان', 0.5)],
      [printLatin('KARIM MAHMOUD ZIDAN')],
    );
    assert.equal(name.value, 'كريم محمود زيدان');
  });

  test('keeps an unlisted part as read, for the user to check', () => {
    assertDoubtful(extractName([printArabic('كريم وائل الدمرداش')]), 'كريم وائل الدمرداش');
  });

  test('is doubtful when the Latin spelling has a part that it lacks', () => {
    assertDoubtful(
      extractName([printArabic('كريم وائل زيدان')], [printLatin('KARIM WAEL MANSOUR ZIDAN')]),
      'كريم وائل زيدان',
    );
  });

  test('continues on a second row', () => {
    assertConfident(
      extractName([printArabic('فيصل بن نايف بن')], [printArabic('سعود المطيري')]),
      'فيصل بن نايف بن سعود المطيري',
    );
  });
});

describe('vehicle', () => {
  const extractVehicle = (...rows) => extractCard('registration', rows);

  test('reverses the Latin plate letters', () => {
    const fields = extractVehicle([printArabic('رقم اللوحة'), printLatin('407 D S R')]);
    assertConfident(fields.plateLetters, 'رسد');
    assertConfident(fields.plateNumber, '407');
  });

  test('puts Arabic plate letters in reading order', () => {
    assertConfident(
      extractVehicle([printArabic('رقم اللوحة'), printPlateLetters('دسر')]).plateLetters,
      'رسد',
    );
  });

  test('does not take part of an unlabelled VIN for the plate', () => {
    assert.equal(extractVehicle([printLatin('LVVV5SRE2K6668499')]).plateLetters, undefined);
  });

  test('does not take the weight for the year', () => {
    assert.equal(extractVehicle([printArabic('وزن المركبة'), printLatin('2015')]).year, undefined);
  });

  test('accepts a year under the label الموديل', () => {
    assertConfident(
      extractVehicle([printArabic('الموديل'), printArabicDigits('2015')]).year,
      '2015',
    );
  });

  test("confirms a weakly read year by the VIN's year code", () => {
    assertConfident(
      extractVehicle(
        [printLatin(HONDA_2003_VIN)],
        [printArabic('سنة الصنع'), printArabicDigits('2003', 0.5)],
      ).year,
      '2003',
    );
  });

  test('replaces the letters that a VIN cannot contain', () => {
    assertConfident(extractVehicle([printLatin('VIN: IHGCM82633AOO4352')]).vin, HONDA_2003_VIN);
  });

  test('only suggests a make that is implied by the VIN alone', () => {
    assertDoubtful(extractVehicle([printLatin(HONDA_2003_VIN)]).make, 'هوندا');
  });

  test('corrects a misread make', () => {
    assertConfident(
      extractVehicle([printArabic('الماركة'), printArabic('هيونذاي', 0.6)]).make,
      'هيونداي',
    );
  });

  test('completes a truncated make from its English name', () => {
    const fields = extractVehicle([
      printArabic('الماركة'),
      printArabic('بي واي'),
      printLatin('Make: BYD'),
    ]);
    assertConfident(fields.make, 'بي واي دي');
  });

  test('keeps a clearly printed spelling variant of a make', () => {
    assertConfident(
      extractVehicle([printArabic('الماركة'), printArabic('شفروليه')]).make,
      'شفروليه',
    );
  });

  test('does not change the number in a model name to a listed one', () => {
    assertDoubtful(
      extractVehicle([printArabic('الطراز'), printArabic('سي إكس 8')]).model,
      'سي إكس 8',
    );
  });

  test('translates a colour printed only in English', () => {
    assertConfident(extractVehicle([printLatin('Color: Silver')]).colour, 'فضي');
  });

  test('pads an eight-digit sequence number, for the user to check', () => {
    assertDoubtful(
      extractVehicle([printArabic('الرقم التسلسلي'), printLatin('12345678')]).sequenceNumber,
      '012345678',
    );
  });
});

describe('document kind', () => {
  const extractAsIdentity = (...rows) =>
    extractFields(buildLines(rows), { kind: 'identity', today: TODAY });

  test('is recognised from labels when the heading is unread', () => {
    const result = extractAsIdentity(
      [printArabic('رقم الهيكل'), printLatin(HONDA_2003_VIN)],
      [printArabic('رقم اللوحة'), printLatin('407 D S R')],
    );
    assert.deepEqual(result, { fields: {}, detectedKind: 'registration' });
  });

  test('is null for a letter with a name and a date', () => {
    const result = extractAsIdentity(
      [printArabic('فيصل بن نايف المطيري')],
      [printLatin('05/06/2028')],
    );
    assert.deepEqual(result, { fields: {}, detectedKind: null });
  });
});
