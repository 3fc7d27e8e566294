import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildCoverageTemplate,
  describeCoverage,
  findMissingAddOns,
  formatCoverageLimit,
} from '../src/coverage.js';
import { buildVehicle } from './support.js';

const vehicle = buildVehicle({ valueSar: 85000 });

function listSharedItems(coverage) {
  const { rows } = describeCoverage({ coverage, vehicle });
  return rows.filter((row) => row.sharesSumInsured).map((row) => row.item);
}

test('the third-party template has only the liability row', () => {
  assert.deepEqual(buildCoverageTemplate('third_party', 85000), [
    { item: 'المسؤولية المدنية تجاه الغير', limitSar: 10_000_000 },
  ]);
});

test('four rows of the comprehensive template share the sum insured', () => {
  assert.deepEqual(listSharedItems(buildCoverageTemplate('comprehensive', 70000)), [
    'أضرار المركبة',
    'الحريق والصواعق',
    'السرقة',
    'الكوارث الطبيعية',
  ]);
});

test('renamed rows at the vehicle value share the sum insured', () => {
  const items = ['التصادم', 'السرقة والحريق'];
  assert.deepEqual(listSharedItems(items.map((item) => ({ item, limitSar: 85000 }))), items);
});

test('add-ons with equal limits do not share a sum insured', () => {
  const coverage = ['مركبة بديلة', 'المساعدة على الطريق'].map((item) => ({
    item,
    limitSar: 85000,
  }));
  assert.deepEqual(listSharedItems(coverage), []);
});

test('an included add-on is not listed as missing', () => {
  const missingItems = findMissingAddOns([{ item: 'مركبه بديله' }]).map(({ item }) => item);
  assert.equal(missingItems.length, 4);
  assert.ok(!missingItems.includes('مركبة بديلة'));
});

test('an empty limit defers to the policy', () => {
  assert.equal(formatCoverageLimit(null), 'حسب الوثيقة');
});
