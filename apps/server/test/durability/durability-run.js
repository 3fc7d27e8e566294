// Run by `npm run test:durability`, apart from `npm test`, because it takes minutes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSuccess, runInParallel } from '../support/api-client.js';
import { buildIdempotencyHeader, buildVehicle, getRealTomorrow } from '../support/builders.js';
import { startFakePushGateway } from '../support/fake-push-gateway.js';
import {
  prepareApplication,
  sendAcceptance,
  sendRejection,
  uploadDocuments,
} from '../support/scenarios.js';
import { createEnvironment } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { startKillableCluster } from './killable-cluster.js';

const APPLICATION_COUNT = 2000;
const KILL_COUNT = 20;
const OWNER_COUNT = 8;
const DELIVERY_TIMEOUT_MS = 5 * 60_000;

async function createOwner(environment, server) {
  const owner = await environment.createUser(server);
  await owner.put('/me/push-token', { token: owner.user.id, platform: 'android' });
  return { owner, documents: await uploadDocuments(owner) };
}

/** Returns what the server acknowledged: `{id, reference, status}`. */
async function submitAndDecide(cluster, { owner, documents }, reviewer, status) {
  async function createRecord(path, body) {
    const headers = buildIdempotencyHeader();
    return assertSuccess(
      await cluster.sendWithRetries(owner, (client) => client.post(path, body, headers)),
    );
  }
  const { id: vehicleId } = await createRecord('/vehicles', buildVehicle());
  const { id, reference } = await createRecord(
    '/applications',
    await prepareApplication(owner, { vehicleId, documents, requestedStart: getRealTomorrow() }),
  );

  const decision = await cluster.sendWithRetries(reviewer, (client) =>
    status === 'accepted'
      ? sendAcceptance(client, { id }, { insurerId: reviewer.insurerId })
      : sendRejection(client, { id }),
  );
  const wasReplyLost = decision.wasRetried && decision.body.details?.status === status;
  if (!wasReplyLost) assertSuccess(decision);
  return { id, reference, status };
}

/** Runs one round of work per kill, and kills an instance at a random point of each round. */
async function runWorkload(cluster, owners, reviewer) {
  const roundSize = APPLICATION_COUNT / KILL_COUNT;
  const acknowledged = [];
  for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
    const statuses = Array.from({ length: roundSize }, (_, index) =>
      index % 4 === 0 ? 'rejected' : 'accepted',
    );
    const killThreshold = acknowledged.length + Math.random() * (roundSize - 2 * OWNER_COUNT);
    await Promise.all([
      waitUntil(() => acknowledged.length > killThreshold).then(cluster.killAndRestartOne),
      ...owners.map(async (owner) => {
        while (statuses.length > 0) {
          acknowledged.push(await submitAndDecide(cluster, owner, reviewer, statuses.pop()));
        }
      }),
    ]);
  }
  return acknowledged.sort((first, second) => (first.id < second.id ? -1 : 1));
}

async function assertStoredOnce(database, acknowledged) {
  const { rows } = await database.raw(`
    select id, reference, status,
      (select count(*)::int from policies where "applicationId" = applications.id) as "policyCount",
      (select count(*)::int from status_events where "applicationId" = applications.id) as "eventCount",
      (select count(*)::int from notifications where "applicationId" = applications.id) as "noticeCount"
    from applications order by id`);
  const expectedRows = acknowledged.map((application) => ({
    ...application,
    policyCount: application.status === 'accepted' ? 1 : 0,
    eventCount: 2,
    noticeCount: 2,
  }));
  assert.deepEqual(rows, expectedRows);
}

test(`${APPLICATION_COUNT} submissions and decisions survive ${KILL_COUNT} kills`, async (testContext) => {
  const gateway = await startFakePushGateway();
  const environment = await createEnvironment(testContext, {
    variables: { PUSH_GATEWAY_URL: gateway.url },
  });
  environment.addCleanup(gateway.close);
  const { database, inbox } = environment;
  const cluster = await startKillableCluster(environment);
  const owners = await runInParallel(OWNER_COUNT, () =>
    createOwner(environment, cluster.instances[0]),
  );

  const acknowledged = await runWorkload(
    cluster,
    owners,
    await environment.createReviewer(cluster.instances[0]),
  );
  const workloadEndTime = Date.now();
  await waitUntil(() => environment.isJobQueueIdle(), DELIVERY_TIMEOUT_MS);
  const drainSeconds = Math.round((Date.now() - workloadEndTime) / 1000);
  await assertStoredOnce(database, acknowledged);

  const mailedReferences = new Set(inbox.messages.map(({ text }) => text.match(/APP-\w{6}/)[0]));
  const pushedIds = new Set(gateway.pushes.map((push) => push.notif_id));
  assert.deepEqual(mailedReferences, new Set(acknowledged.map(({ reference }) => reference)));
  assert.deepEqual(pushedIds, new Set(await database('notifications').pluck('id')));

  testContext.diagnostic(
    `${mailedReferences.size} mails, ${inbox.messages.length - mailedReferences.size} repeated`,
  );
  testContext.diagnostic(
    `${pushedIds.size} pushes, ${gateway.pushes.length - pushedIds.size} repeated`,
  );
  testContext.diagnostic(`The last notice went out ${drainSeconds} s after the last round`);
});
