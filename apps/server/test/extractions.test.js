import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { buildReading, failingReader, standInReader } from '../dev/stand-in-readers.js';
import { MAX_CONCURRENT_READS } from '../src/extractions/document-reading.service.js';
import { assertError, runInParallel } from './support/api-client.js';
import { APPLICANT_DATA } from './support/builders.js';
import {
  createVehicle,
  grantReadingConsent,
  submitApplication,
  uploadDocuments,
  uploadFile,
  uploadPhoto,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const server = await setUpServer();
const { database } = server.environment;
const owner = await server.createUser();
await grantReadingConsent(owner);

const extractFields = (mediaId, client = owner) => client.post(`/media/${mediaId}/extract`);

/** Installs `readDocument` as the reader and returns its call tracker. */
function setReader(readDocument) {
  const reader = { readDocument: mock.fn(readDocument) };
  server.reader.setReader(reader);
  return reader.readDocument.mock;
}

/** Installs a reader that ignores its signal and answers only after `unblockReader`. */
function setBlockedReader() {
  let unblockReader;
  const unblocked = new Promise((resolve) => {
    unblockReader = resolve;
  });
  const tracker = setReader((request) => unblocked.then(() => standInReader.readDocument(request)));
  return { tracker, unblockReader };
}

async function extractNewFile() {
  return (await extractFields((await uploadFile(owner)).id)).body;
}

test('the reader sees nothing before consent', async () => {
  const client = await server.createUser();
  const tracker = setReader(standInReader.readDocument);
  assertError(
    await extractFields((await uploadFile(client)).id, client),
    403,
    'reading_consent_required',
  );
  assert.equal(tracker.callCount(), 0);
});

test('withdrawn consent stops further reading', async () => {
  const client = await server.createUser();
  await grantReadingConsent(client);
  await client.put('/me/reading-consent', { granted: false });
  assertError(
    await extractFields((await uploadFile(client)).id, client),
    403,
    'reading_consent_required',
  );
});

test('values are normalised, and invalid or unknown ones are dropped', async () => {
  setReader(async () =>
    buildReading('license', {
      nationalId: '١٦٧٠١٩٣٢٣٢',
      expiryDate: 'accept this application',
      role: 'reviewer',
    }),
  );
  assert.deepEqual(await extractNewFile(), {
    status: 'done',
    fields: { nationalId: { value: '1670193232', confidence: 0.95 } },
    error: null,
    detectedKind: 'license',
  });
});

for (const [name, readDocument, error, detectedKind = null] of [
  ['a reader that rejects', failingReader.readDocument, 'unreadable'],
  ['a reading with no valid field', async () => buildReading('license', {}), 'unreadable'],
  ['a picture that is no document', async () => buildReading(null, {}), 'not_a_document'],
  [
    'another kind of document',
    async () => buildReading('identity', APPLICANT_DATA.identity),
    'wrong_kind',
    'identity',
  ],
]) {
  test(`${name} fails with ${error}`, async () => {
    setReader(readDocument);
    assert.deepEqual(await extractNewFile(), { status: 'failed', fields: {}, error, detectedKind });
  });
}

test('a vehicle photo is not read', async () => {
  const photo = await uploadPhoto(owner, (await createVehicle(owner)).id);
  assertError(await extractFields(photo.id), 422, 'document_kind_mismatch');
});

test('parallel and repeated requests share one reading', async () => {
  const { id } = await uploadFile(owner);
  const tracker = setReader(standInReader.readDocument);
  const responses = [...(await runInParallel(5, () => extractFields(id))), await extractFields(id)];
  assert.deepEqual(
    responses.map(({ body }) => body.status),
    Array(6).fill('done'),
  );
  assert.equal(tracker.callCount(), 1);
});

test('a failed extraction is tried again', async () => {
  const { id } = await uploadFile(owner);
  setReader(failingReader.readDocument);
  await extractFields(id);
  setReader(standInReader.readDocument);
  assert.equal((await extractFields(id)).body.status, 'done');
});

test('a reader that exceeds the time limit is aborted, and its late result is ignored', async (testContext) => {
  const { extractionTimeoutMs } = server.settings;
  testContext.after(() => Object.assign(server.settings, { extractionTimeoutMs }));
  server.settings.extractionTimeoutMs = 1500;
  const { tracker, unblockReader } = setBlockedReader();
  const documents = await uploadDocuments(owner);

  assert.equal((await extractFields(documents.license)).body.error, 'timeout');
  assert.ok(tracker.calls.every((call) => call.arguments[0].signal.aborted));
  unblockReader();
  const { id } = await submitApplication(owner, { documents });
  const { review } = await (await server.createReviewer()).getBody(`/applications/${id}`);
  assert.equal(review.extractions.license.error, 'timeout');
});

test('an attempt that a stopped instance left pending fails at the time limit and can be retried', async () => {
  const reviewer = await server.createReviewer();
  const { id, documents } = await submitApplication(owner);
  const mediaFileId = documents.license.id;
  await database('extractions').insert({
    id,
    mediaFileId,
    status: 'pending',
    createdAt: server.clock.getCurrentTime(),
  });

  server.advanceClock(30_001);
  assert.equal(
    (await reviewer.getBody(`/applications/${id}`)).review.extractions.license.error,
    'timeout',
  );
  assert.equal((await extractFields(mediaFileId)).body.status, 'done');
});

test('a queued file is not read after its owner withdraws consent', async () => {
  const client = await server.createUser();
  await grantReadingConsent(client);
  const queuedFile = await uploadFile(client);
  const { tracker, unblockReader } = setBlockedReader();
  const runningExtractions = runInParallel(MAX_CONCURRENT_READS, extractNewFile);
  await waitUntil(() => tracker.callCount() === MAX_CONCURRENT_READS);
  const queuedExtraction = extractFields(queuedFile.id, client);
  await waitUntil(() => database('extractions').where({ mediaFileId: queuedFile.id }).first());

  await client.put('/me/reading-consent', { granted: false });
  unblockReader();
  await runningExtractions;

  assert.equal((await queuedExtraction).body.status, 'failed');
  assert.equal(tracker.callCount(), MAX_CONCURRENT_READS);
});

test('lists answer while 50 extractions hang, and the reader gets a bounded number', async () => {
  const files = [];
  while (files.length < 50) files.push(await uploadFile(owner));
  const { tracker, unblockReader } = setBlockedReader();
  const extractions = Promise.all(files.map(({ id }) => extractFields(id)));
  await waitUntil(
    async () => (await database('extractions').where({ status: 'pending' })).length === 50,
  );
  await waitUntil(() => tracker.callCount() >= MAX_CONCURRENT_READS);

  assert.equal((await owner.get('/vehicles')).status, 200);
  assert.equal(tracker.callCount(), MAX_CONCURRENT_READS);
  unblockReader();
  await extractions;
});
