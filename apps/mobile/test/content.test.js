import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getText } from '../app/content';
import { splitChangedPart } from '../app/utils/textDiff';
import { searchVehicles } from '../app/utils/vehicleSearch';
import { buildVehicle } from './support/records';

const SOURCE_DIRECTORY = path.join(__dirname, '../app');

test('every literal text key in the source has a translation', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  const keys = [...source.matchAll(/getText\(\s*'([\w.]+)'/g)].map((match) => match[1]);

  expect(keys.length).toBeGreaterThan(0);
  expect(keys.filter((key) => String(getText(key)).endsWith('translation]'))).toEqual([]);
});

test.each([
  [0, 'تنتهي اليوم'],
  [1, 'المتبقي يوم واحد'],
  [2, 'المتبقي يومان'],
  [3, 'المتبقي ٣ أيام'],
  [11, 'المتبقي ١١ يومًا'],
  [100, 'المتبقي ١٠٠ يوم'],
  [103, 'المتبقي ١٠٣ أيام'],
  [111, 'المتبقي ١١١ يومًا'],
])('%i days left reads "%s"', (count, expectedText) => {
  expect(getText('policies.daysLeft', { count })).toBe(expectedText);
});

test("a user's text is interpolated literally", () => {
  expect(getText('applications.reason', { reason: '$& %{reason} <b>' })).toBe(
    'السبب: $& %{reason} <b>',
  );
});

describe('vehicle search', () => {
  const expectedVehicle = buildVehicle();
  const otherVehicle = buildVehicle({
    make: 'نيسان',
    model: 'باترول',
    plateLetters: 'بطل',
    plateNumber: '905',
    vin: 'JN8ZZ2NC4M9000789',
  });

  test.each(['٤٨٢١', 'ر س د', '4821 DSR', 'dsr', 'toyota', 'كامرى', 'تويوتا ٢٠٢٣', 'k0000123'])(
    'finds by "%s"',
    (searchText) => {
      expect(searchVehicles([otherVehicle, expectedVehicle], searchText)).toEqual([
        expectedVehicle,
      ]);
    },
  );
});

test('a correction marks only the changed characters', () => {
  expect(splitChangedPart('KNXF341B8N', 'KNXF34188N')).toEqual({
    prefix: 'KNXF341',
    changed: 'B',
    suffix: '8N',
  });
});
