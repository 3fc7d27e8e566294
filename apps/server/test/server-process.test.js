import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiClient, runInParallel } from './support/api-client.js';
import { getRealTomorrow } from './support/builders.js';
import { startFakePushGateway } from './support/fake-push-gateway.js';
import { acceptApplication, submitApplication } from './support/scenarios.js';
import { runEntry, startServerProcess } from './support/server-process.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { generateEmail } from './support/test-environment.js';
import { createEnvironment } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

test('a start with no settings names each missing one', async () => {
  const { exitCode, stderr } = await runEntry('src/main.js', [], {});
  assert.equal(exitCode, 1);
  assert.deepEqual(stderr.match(/\w+(?= is missing)/g), [
    'DATABASE_URL',
    'ENCRYPTION_KEYS',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'SUPPORT_PHONE',
    'STORAGE_URL',
  ]);
});

for (const entryPath of ['src/main.js', 'dev/main.js']) {
  test(`${entryPath} names DATABASE_URL in one line when PostgreSQL is unreachable`, async (testContext) => {
    const environment = await createEnvironment(testContext);
    const proxy = await startDatabaseProxy(environment);
    proxy.stop();
    const { exitCode, stderr } = await runEntry(entryPath, [], {
      ...environment.variables,
      DATABASE_URL: proxy.url,
    });
    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/);
  });
}

test('two instances that start together migrate an empty database, with no users or insurers', async (testContext) => {
  const environment = await createEnvironment(testContext);
  const servers = await runInParallel(2, () => startServerProcess(environment));
  for (const { url } of servers) {
    assert.equal((await new ApiClient(url).get('/health')).status, 200);
  }
  assert.deepEqual(
    [await environment.database('users'), await environment.database('insurers')],
    [[], []],
  );
});

test('SIGTERM lets a request in progress finish, then exits with 0', async (testContext) => {
  let acceptRecipient;
  const onRcptTo = (_address, _session, callback) => {
    acceptRecipient = callback;
  };
  const environment = await createEnvironment(testContext, { smtpOptions: { onRcptTo } });
  const server = await startServerProcess(environment);
  const client = await environment.createUser(server);
  const { closeCode } = await client.openLiveSocket();
  const response = client.post('/auth/email-code', { email: generateEmail() });
  await waitUntil(() => acceptRecipient);

  const exitCode = server.stop('SIGTERM');
  await closeCode;
  acceptRecipient();
  assert.deepEqual([(await response).status, await exitCode], [200, 0]);
});

test('a push that a killed instance was sending goes out after the restart', async (testContext) => {
  const gateway = await startFakePushGateway();
  const environment = await createEnvironment(testContext, {
    variables: { PUSH_GATEWAY_URL: gateway.url },
  });
  environment.addCleanup(gateway.close);
  const server = await startServerProcess(environment);
  const owner = await environment.createUser(server);
  const application = await submitApplication(owner, { requestedStart: getRealTomorrow() });
  await owner.put('/me/push-token', { token: 'phone', platform: 'ios' });

  gateway.queuedReplies.push(null);
  await acceptApplication(await environment.createReviewer(server), application);
  await waitUntil(() => gateway.pushes.length === 1);
  await server.stop('SIGKILL');
  // Ages the lock instead of waiting for it; the durability run waits in real time.
  await environment.database.raw(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '90 seconds'",
  );

  const restartedServer = await startServerProcess(environment);
  assert.deepEqual(await waitUntil(() => gateway.pushes[1]), gateway.pushes[0]);
  assert.equal((await owner.switchServer(restartedServer).getBody('/policies')).items.length, 1);
});
