import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FileContentsService } from '../src/media/file-contents.service.js';
import { assertError, runInParallel } from './support/api-client.js';
import { JPEG_BYTES } from './support/builders.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { rejectApplication, submitApplication } from './support/scenarios.js';
import { createEnvironment, startServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

async function startProxiedServer(testContext) {
  const environment = await createEnvironment(testContext);
  const proxy = await startDatabaseProxy(environment);
  const server = await startServer(environment, { DATABASE_URL: proxy.url });

  async function restoreDatabase() {
    await proxy.start();
    await waitUntil(async () => (await server.anonymous.get('/health')).status === 200);
  }
  return { environment, proxy, server, restoreDatabase, owner: await server.createUser() };
}

test('an outage answers 503, and the session works again afterwards', async (testContext) => {
  const { proxy, owner, restoreDatabase } = await startProxiedServer(testContext);
  proxy.stop();
  for (const path of ['/me', '/vehicles', '/health']) {
    assertError(await owner.get(path), 503, 'service_unavailable');
  }
  assertError(
    await owner.post('/auth/email-code', { email: owner.user.email }),
    503,
    'service_unavailable',
  );
  assert.equal(await (await owner.openLiveSocket()).closeCode, 1013);

  await restoreDatabase();
  assert.equal((await owner.getBody('/me')).id, owner.user.id);
});

test('after an outage sockets are told to resync, and live events and jobs resume', async (testContext) => {
  const { environment, proxy, server, owner, restoreDatabase } =
    await startProxiedServer(testContext);
  const { messages } = await owner.openLiveSocket();
  proxy.stop();
  await waitUntil(() =>
    server.logLines.some((line) => /ECONNREFUSED.*live updates interrupted/.test(line)),
  );
  await restoreDatabase();
  assert.deepEqual(await waitUntil(() => messages[1]), { type: 'resync' });

  await rejectApplication(await server.createReviewer(), await submitApplication(owner));
  assert.equal((await waitUntil(() => messages[3])).status, 'rejected');
  await environment.drainJobs();
  assert.equal(environment.inbox.findMessages(owner.user.email).length, 1);
});

test('connections that stop answering time out with 503 and are replaced', async (testContext) => {
  const { proxy, owner, restoreDatabase } = await startProxiedServer(testContext);
  const { messages } = await owner.openLiveSocket();
  await runInParallel(5, () => owner.getBody('/me'));
  proxy.freezeConnections();
  assertError(await owner.get('/me'), 503, 'service_unavailable');
  await waitUntil(async () => (await owner.get('/me')).status === 200);
  assert.deepEqual(await waitUntil(() => messages[1]), { type: 'resync' });

  // Drops the job worker's frozen connections, whose longer timeout would delay the shutdown.
  proxy.stop();
  await restoreDatabase();
});

test('objects whose row was never committed are purged', async (testContext) => {
  const { environment, proxy, server, owner, restoreDatabase } =
    await startProxiedServer(testContext);
  const { putFile } = server.fileStore;
  testContext.mock.method(server.fileStore, 'putFile', (key, bytes) =>
    putFile(key, bytes).then(proxy.stop),
  );
  assertError(
    await owner.uploadFile({ kind: 'license', bytes: JPEG_BYTES }),
    503,
    'service_unavailable',
  );
  assert.equal((await environment.findStoredPaths()).length, 2);

  await restoreDatabase();
  await environment.database('file_deletions').update({ dueAt: new Date(0) });
  await server.app.get(FileContentsService).purgeFiles();
  assert.deepEqual(await environment.findStoredPaths(), []);
});
