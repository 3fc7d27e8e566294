import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { buildCoverageTemplate } from '@mizalla/rules/coverage';
import { COVERAGE_ADD_ONS } from '@mizalla/rules/coverage-catalogue';
import { prepareLogo } from '../src/insurers/insurer-records.js';
import { getParagraphDirection, splitIntoVisualRuns } from '../src/policies/summary/bidi-runs.js';
import { buildSummaryContent } from '../src/policies/summary/summary-content.js';
import { collectIds } from './support/api-client.js';
import { buildProfile, JPEG_BYTES } from './support/builders.js';
import { issuePolicy } from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const FULL_COVERAGE = [...buildCoverageTemplate('comprehensive', 85000), ...COVERAGE_ADD_ONS];

const server = await setUpServer();
const owner = await server.createUser();
const reviewer = await server.createReviewer();
const pdfium = await PDFiumLibrary.init();

async function issuePolicyOn(date, client, requestedStart = date) {
  server.clock.setCurrentTime(date);
  return issuePolicy(await server.createSession(client), await server.createReviewer(), {
    requestedStart,
  });
}

async function readSummaryPages(policy) {
  const document = await pdfium.loadDocument(await owner.getBody(`/policies/${policy.id}/summary`));
  return [...document.pages()].map((page) => page.getText());
}

test('a policy holds the terms as entered, with typed amounts normalised', async () => {
  const coverage = [
    { item: 'السرقة', limitSar: '٨٥٬٠٠٠' },
    { item: 'مركبة بديلة', limitSar: '' },
  ];
  const policy = await issuePolicy(owner, reviewer, {
    terms: { coverage, premiumSar: '٣٬٤٥٠ ر.س' },
  });
  assert.deepEqual(policy.coverage, [
    { item: 'السرقة', limitSar: 85000 },
    { item: 'مركبة بديلة', limitSar: null },
  ]);
  assert.equal(policy.premiumSar, 3450);
});

test('a policy names its holder, insurer and vehicle', async () => {
  const { holderName, insurer, vehicle, vehicleId } = await issuePolicy(owner, reviewer);
  assert.deepEqual(
    [holderName, insurer.id, vehicle.id],
    [buildProfile().fullName, reviewer.insurerId, vehicleId],
  );
});

for (const [startDate, expectedEndDate] of [
  ['2027-03-01', '2028-02-29'],
  ['2028-02-28', '2029-02-27'],
  ['2028-02-29', '2029-02-28'],
  ['2028-03-01', '2029-02-28'],
]) {
  test(`a policy that starts on ${startDate} ends on ${expectedEndDate}`, async () => {
    const policy = await issuePolicyOn(startDate, owner);
    assert.deepEqual([policy.startDate, policy.endDate], [startDate, expectedEndDate]);
  });
}

test("a policy is listed first until Riyadh's midnight of its last day, then after upcoming ones", async () => {
  const user = await server.createUser();
  const ending = await issuePolicyOn('2027-01-08', user);
  const upcoming = await issuePolicyOn('2028-01-01', user, '2028-02-01');
  const active = await issuePolicyOn('2028-01-01', user);
  const client = await server.createSession(user);

  server.clock.setCurrentTime('2028-01-07T20:59:00Z');
  assert.deepEqual(await collectIds(client, '/policies?limit=2'), [
    ending.id,
    active.id,
    upcoming.id,
  ]);
  server.clock.setCurrentTime('2028-01-07T21:00:00Z');
  assert.deepEqual(await collectIds(client, '/policies?limit=2'), [
    active.id,
    upcoming.id,
    ending.id,
  ]);
});

test('the summary of a comprehensive policy with every add-on is one page with the VIN intact', async () => {
  const policy = await issuePolicy(owner, reviewer, { terms: { coverage: FULL_COVERAGE } });
  const pages = await readSummaryPages(policy);
  assert.equal(pages.length, 1);
  assert.ok(pages[0].includes(policy.vehicle.vin));
});

test("a summary shows the insurer's logo", async () => {
  const { insurerId } = await server.createReviewer();
  await server.environment
    .database('insurers')
    .where({ id: insurerId })
    .update({ logo: await prepareLogo(JPEG_BYTES) });
  const { id } = await issuePolicy(owner, reviewer, { terms: { insurerId } });
  assert.ok((await owner.getBody(`/policies/${id}/summary`)).includes('/Subtype /Image'));
});

test('a summary of 30 long rows spans several pages and omits none', async () => {
  const markers = Array.from({ length: 30 }, (_, index) => `ROW${index}END`);
  const coverage = markers.map((marker) => ({ item: `${'Extra cover '.repeat(10)}${marker}` }));
  const pages = await readSummaryPages(await issuePolicy(owner, reviewer, { terms: { coverage } }));
  assert.ok(pages.length > 1);
  assert.deepEqual(pages.join().match(/ROW\d+END/g), markers);
});

test('a summary is rendered when a row has characters that the font lacks', async () => {
  const coverage = [{ item: '😀 保险 َّ ((( ـــ' }, { item: 'م'.repeat(150) }];
  assert.equal(
    (await readSummaryPages(await issuePolicy(owner, reviewer, { terms: { coverage } }))).length,
    1,
  );
});

test('a summary states a shared sum insured once', async () => {
  const content = buildSummaryContent(
    await issuePolicy(owner, reviewer, { terms: { coverage: FULL_COVERAGE } }),
  );
  assert.equal(JSON.stringify(content).match(/٨٥٬٠٠٠/g).length, 1);
});

test('a Latin word keeps its order to the left of the Arabic before it', () => {
  assert.deepEqual(splitIntoVisualRuns('تويوتا RAV4', 'rtl'), ['RAV4', 'تويوتا ']);
});

test('Arabic-Indic digits are reversed in advance, because shaping reverses them', () => {
  assert.deepEqual(splitIntoVisualRuns('في ٠٨/٠١/٢٠٢٧', 'rtl'), [
    '٨٠',
    '/',
    '١٠',
    '/',
    '٧٢٠٢',
    'في ',
  ]);
});

test('the wrapped part of a policy number keeps its order', () => {
  assert.deepEqual(splitIntoVisualRuns('7-TP-15', getParagraphDirection('KT-2027-TP-15')), [
    '7-TP-15',
  ]);
});

test('brackets are mirrored in a right-to-left run', () => {
  assert.deepEqual(splitIntoVisualRuns('قسط (شامل)', 'rtl'), ['قسط )شامل(']);
});
