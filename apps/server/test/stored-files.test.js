import assert from 'node:assert/strict';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { FileContentsService } from '../src/media/file-contents.service.js';
import { assertError } from './support/api-client.js';
import { JPEG_BYTES } from './support/builders.js';
import { submitApplication, uploadFile } from './support/scenarios.js';
import { setUpServer, startServer } from './support/test-server.js';

const server = await setUpServer();
const { anonymous, environment, fileStore } = server;
const owner = await server.createUser();

async function uploadAndLink() {
  const { id } = await uploadFile(owner);
  const { url } = await owner.getBody(`/media/${id}/link`);
  const [storedPath] = await environment.findStoredPaths(id);
  return { id, url, storedPath };
}

test('a link needs no token, and its response is neither cached nor sniffed', async () => {
  const { headers } = await anonymous.get((await uploadAndLink()).url);
  assert.deepEqual(
    ['content-type', 'cache-control', 'x-content-type-options'].map((name) => headers.get(name)),
    ['image/jpeg', 'no-store', 'nosniff'],
  );
});

test('a link expires after 15 minutes', async () => {
  const { url } = await uploadAndLink();
  server.advanceClock(14 * 60_000);
  assert.equal((await anonymous.get(url)).status, 200);
  server.advanceClock(61_000);
  assertError(await anonymous.get(url), 404, 'not_found');
});

for (const [name, value] of Object.entries({
  size: 'thumb',
  page: '2',
  expires: '9999999999',
  signature: '0'.repeat(64),
})) {
  test(`a link with an altered ${name} is refused`, async () => {
    const url = new URL((await uploadAndLink()).url);
    url.searchParams.set(name, value);
    assertError(await anonymous.get(url), 404, 'not_found');
  });
}

test("a link with another file's id is refused", async () => {
  const { id, url } = await uploadAndLink();
  assertError(await anonymous.get(url.replace(id, (await uploadFile(owner)).id)), 404, 'not_found');
});

test('a link ends with its file', async () => {
  const { id, url } = await uploadAndLink();
  await owner.delete(`/media/${id}`);
  assertError(await anonymous.get(url), 404, 'not_found');
});

test('a file that an application holds cannot be deleted', async () => {
  const { documents } = await submitApplication(owner);
  assertError(await owner.delete(`/media/${documents.identity.id}`), 422, 'media_in_use');
});

test('the store holds no plaintext', async () => {
  const { id, storedPath } = await uploadAndLink();
  const plaintext = await owner.downloadFile(id);
  assert.ok(!(await readFile(storedPath)).includes(plaintext.subarray(0, 16)));
});

test('a file with a flipped bit is not served', async () => {
  const { url, storedPath } = await uploadAndLink();
  const bytes = await readFile(storedPath);
  bytes[40] ^= 1;
  await writeFile(storedPath, bytes);
  assertError(await anonymous.get(url), 500, 'internal_error');
});

test("a file that was swapped for another, with the other's key, is not served", async () => {
  const [target, source] = [await uploadAndLink(), await uploadAndLink()];
  const sourceKey = await environment
    .database('media_files')
    .where({ id: source.id })
    .first('encryptedFileKey');
  await environment.database('media_files').where({ id: target.id }).update(sourceKey);
  await copyFile(source.storedPath, target.storedPath);
  assertError(await anonymous.get(target.url), 500, 'internal_error');
});

for (const [name, failingCallIndex] of [
  ['file', 0],
  ['thumbnail', 1],
]) {
  test(`a failed write of the ${name} answers 503 and leaves no row or object`, async (testContext) => {
    const client = await server.createUser();
    await environment.drainJobs();
    const expectedPaths = await environment.findStoredPaths();
    const { mock } = testContext.mock.method(fileStore, 'putFile');
    mock.mockImplementationOnce(() => Promise.reject(new Error('ENOSPC')), failingCallIndex);

    assertError(
      await client.uploadFile({ kind: 'license', bytes: JPEG_BYTES }),
      503,
      'service_unavailable',
    );
    await environment.drainJobs();
    assert.deepEqual(
      await environment.database('media_files').where({ ownerId: client.user.id }),
      [],
    );
    assert.deepEqual(await environment.findStoredPaths(), expectedPaths);
  });
}

test('a read answers 503 while the store is down', async (testContext) => {
  const { url } = await uploadAndLink();
  testContext.mock.method(fileStore, 'getFile', () => Promise.reject(new Error('EIO')));
  assertError(await anonymous.get(url), 503, 'service_unavailable');
});

test('a failed purge is retried', async (testContext) => {
  const { id } = await uploadFile(owner);
  testContext.mock.method(fileStore, 'deleteFile', () => Promise.reject(new Error('EIO')), {
    times: 1,
  });
  await owner.delete(`/media/${id}`);
  await environment.drainJobs();
  assert.deepEqual(await environment.findStoredPaths(id), []);
});

test('a purge that was interrupted after one object finishes at the next start', async () => {
  const { id, storedPath } = await uploadAndLink();
  await environment.database('purge_pauses').insert({ endsAt: 'infinity' });
  await owner.delete(`/media/${id}`);
  await environment.drainJobs();
  await environment.database('purge_pauses').delete();
  await rm(storedPath);

  await startServer(environment);

  assert.deepEqual(await environment.findStoredPaths(id), []);
  assert.deepEqual(await environment.database('file_deletions'), []);
});

test('a purge leaves an upload in progress alone', async (testContext) => {
  const { putFile } = fileStore;
  testContext.mock.method(fileStore, 'putFile', async (key, bytes) => {
    await putFile(key, bytes);
    await server.app.get(FileContentsService).purgeFiles();
  });
  const { id, sizeBytes } = await uploadFile(owner);
  assert.equal((await owner.downloadFile(id)).length, sizeBytes);
});
