import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@mizalla/rules/constants';
import { AwsClient } from 'aws4fetch';
import { createDiskFileStore } from '../../src/adapters/disk-file-store.js';
import { createS3FileStore } from '../../src/adapters/s3-file-store.js';
import { uploadFile } from '../support/scenarios.js';
import { createEnvironment, startServer } from '../support/test-server.js';

const S3_SETTINGS = {
  endpoint: process.env.TEST_S3_ENDPOINT,
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  region: 'us-east-1',
  bucket: 'mizalla-test',
};
const S3_TEST_OPTIONS = { skip: !S3_SETTINGS.endpoint && 'TEST_S3_ENDPOINT is not set' };

async function createTemporaryDirectory(testContext) {
  const directory = await mkdtemp(path.join(tmpdir(), 'mizalla-store-'));
  testContext.after(() => rm(directory, { recursive: true }));
  return directory;
}

async function openDiskStore(testContext) {
  return createDiskFileStore(await createTemporaryDirectory(testContext));
}

async function openS3Store() {
  const client = new AwsClient({ ...S3_SETTINGS, service: 's3' });
  const { status } = await client.fetch(`${S3_SETTINGS.endpoint}/${S3_SETTINGS.bucket}`, {
    method: 'PUT',
  });
  assert.ok([200, 409].includes(status), `Creating the bucket answered ${status}`);
  return createS3FileStore(S3_SETTINGS);
}

for (const [name, openStore, options] of [
  ['disk', openDiskStore, {}],
  ['S3', openS3Store, S3_TEST_OPTIONS],
]) {
  test(
    `${name}: a file of the maximum size is returned unchanged`,
    options,
    async (testContext) => {
      const [store, key, bytes] = [
        await openStore(testContext),
        randomUUID(),
        randomBytes(MAX_FILE_BYTES),
      ];
      await store.putFile(key, bytes);
      assert.ok(bytes.equals(await store.getFile(key)));
    },
  );

  test(`${name}: parallel writes each store their own content`, options, async (testContext) => {
    const store = await openStore(testContext);
    const keys = Array.from({ length: 20 }, () => randomUUID());
    await Promise.all(keys.map((key) => store.putFile(key, Buffer.from(key))));
    assert.deepEqual((await Promise.all(keys.map((key) => store.getFile(key)))).map(String), keys);
  });

  test(`${name}: a deleted file cannot be read`, options, async (testContext) => {
    const [store, key] = [await openStore(testContext), randomUUID()];
    await store.putFile(key, Buffer.from('content'));
    await store.deleteFile(key);
    await assert.rejects(store.getFile(key));
  });

  test(`${name}: deleting an absent file succeeds`, options, async (testContext) => {
    await assert.doesNotReject((await openStore(testContext)).deleteFile(randomUUID()));
  });
}

test(
  'disk: a read-only directory is refused at start',
  { skip: process.getuid() === 0 && 'root ignores file permissions' },
  async (testContext) => {
    const directory = await createTemporaryDirectory(testContext);
    await chmod(directory, 0o500);
    await assert.rejects(createDiskFileStore(directory), /STORAGE_URL/);
  },
);

test('S3: a write with wrong credentials rejects', S3_TEST_OPTIONS, async () => {
  const store = createS3FileStore({ ...S3_SETTINGS, secretAccessKey: 'wrong' });
  await assert.rejects(store.putFile(randomUUID(), Buffer.from('content')), { responseCode: 403 });
});

test(
  'S3: instances share a file until its account is deleted',
  S3_TEST_OPTIONS,
  async (testContext) => {
    const store = await openS3Store();
    const variables = {
      STORAGE_URL: `s3://${S3_SETTINGS.bucket}`,
      AWS_ENDPOINT_URL: S3_SETTINGS.endpoint,
      AWS_ACCESS_KEY_ID: S3_SETTINGS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: S3_SETTINGS.secretAccessKey,
    };
    const environment = await createEnvironment(testContext, { variables });
    const owner = await (await startServer(environment)).createUser();
    const { id, sizeBytes } = await uploadFile(owner);
    assert.equal(
      (await owner.switchServer(await startServer(environment)).downloadFile(id)).length,
      sizeBytes,
    );

    await owner.delete('/me');
    await environment.drainJobs();
    await assert.rejects(store.getFile(id), { responseCode: 404 });
  },
);
