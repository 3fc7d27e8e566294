import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { ENCRYPTED_COLUMNS } from '../src/common/encryption/encrypted-columns.js';
import { UsersService } from '../src/users/users.service.js';
import { collectIds } from './support/api-client.js';
import { buildProfile } from './support/builders.js';
import { populateAccount } from './support/scenarios.js';
import { runEntry } from './support/server-process.js';
import { generateKey } from './support/test-environment.js';
import { createEnvironment, startServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const NEW_KEY = generateKey('second');

async function prepareRotation(testContext) {
  const environment = await createEnvironment(testContext);
  const server = await startServer(environment);
  const [owner, reviewer] = [await server.createUser(), await server.createReviewer()];
  await populateAccount(owner, reviewer);
  const expectedExport = unzipSync(await owner.getBody('/me/export'));
  const bothKeys = `${NEW_KEY},${environment.variables.ENCRYPTION_KEYS}`;

  return {
    environment,
    bothKeys,
    startRotation: () =>
      runEntry('src/admin.js', ['rotate-keys'], {
        ...environment.variables,
        ENCRYPTION_KEYS: bothKeys,
      }),

    /** The export decrypts every column and file; the lookups use both blind indexes. */
    async assertReadableWith(encryptionKeys) {
      const restartedServer = await startServer(environment, { ENCRYPTION_KEYS: encryptionKeys });
      assert.deepEqual(
        unzipSync(await owner.switchServer(restartedServer).getBody('/me/export')),
        expectedExport,
      );
      const searchPath = `/review/applications?q=${buildProfile().nationalId}`;
      assert.equal(
        (await collectIds(reviewer.switchServer(restartedServer), searchPath)).length,
        2,
      );
      assert.equal(
        (await restartedServer.app.get(UsersService).findUserByEmail(owner.user.email)).id,
        owner.user.id,
      );
    },
  };
}

test('after rotate-keys the new key alone reads and finds everything', async (testContext) => {
  const { startRotation, assertReadableWith } = await prepareRotation(testContext);
  assert.equal((await startRotation()).exitCode, 0);
  await assertReadableWith(NEW_KEY);
});

test('a rotation that is killed halfway loses nothing and resumes', async (testContext) => {
  const { environment, bothKeys, startRotation, assertReadableWith } =
    await prepareRotation(testContext);
  const { database } = environment;
  await database.transaction(async (transaction) => {
    // Users are rotated before applications, so this lock stops the run partway.
    await transaction('applications').forUpdate();
    const rotation = startRotation();
    await waitUntil(async () =>
      String((await transaction('extractions').first()).encryptedFields).startsWith('second:'),
    );
    rotation.child.kill('SIGKILL');
    await rotation;
  });

  await assertReadableWith(bothKeys);
  await assert.rejects(
    startServer(environment, { ENCRYPTION_KEYS: NEW_KEY }),
    /original key "first"/,
  );
  assert.equal((await startRotation()).exitCode, 0);
  await assertReadableWith(NEW_KEY);
});

test('the old key cannot be dropped if an instance wrote with it after the rotation', async (testContext) => {
  const { environment, startRotation } = await prepareRotation(testContext);
  await startRotation();
  await environment.users.findOrCreateUser('late@example.com');
  await assert.rejects(
    startServer(environment, { ENCRYPTION_KEYS: NEW_KEY }),
    /original key "first"/,
  );
});

test('the server refuses a different secret under a known key id', async (testContext) => {
  const environment = await createEnvironment(testContext);
  await (await startServer(environment)).createUser();
  await assert.rejects(
    startServer(environment, { ENCRYPTION_KEYS: generateKey('first') }),
    /original key "first"/,
  );
});

test('rotation covers every encrypted column of the schema', async (testContext) => {
  const environment = await createEnvironment(testContext);
  await startServer(environment);
  const schemaColumns = await environment
    .database('information_schema.columns')
    .where({ table_schema: 'public' })
    .whereLike('column_name', 'encrypted%');
  assert.deepEqual(
    Object.values(ENCRYPTED_COLUMNS)
      .map(({ table, column }) => `${table}.${column}`)
      .sort(),
    schemaColumns.map((row) => `${row.table_name}.${row.column_name}`).sort(),
  );
});
