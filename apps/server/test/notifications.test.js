import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildProfile } from './support/builders.js';
import { startFakePushGateway } from './support/fake-push-gateway.js';
import {
  acceptApplication,
  rejectApplication,
  REJECTION_REASON,
  sendAcceptance,
  submitApplication,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const gateway = await startFakePushGateway();
const server = await setUpServer({ variables: { PUSH_GATEWAY_URL: gateway.url } });
const { environment } = server;
environment.addCleanup(gateway.close);
const reviewer = await server.createReviewer();

const buildFailedReply = (error) => ({
  status: 200,
  body: { counts: 1, logs: [{ type: 'failed-push', error }] },
});

/** Returns an application under review whose owner has since registered a push token. */
async function prepareDecision(platform = 'android') {
  const owner = await server.createUser();
  const application = await submitApplication(owner);
  const token = randomUUID();
  await owner.put('/me/push-token', { token, platform });
  return { owner, application, token };
}

async function rejectAndDeliver(application) {
  await rejectApplication(reviewer, application);
  await environment.drainJobs();
}

test('a submission and a decision each add an unread notification, newest first', async () => {
  const { owner, application } = await prepareDecision();
  await acceptApplication(reviewer, application);
  const { items, unreadCount } = await owner.getBody('/notifications');
  assert.deepEqual([items.map(({ kind }) => kind), unreadCount], [['accepted', 'submitted'], 2]);
});

test('notifications are marked read per application, or all at once', async () => {
  const { owner, application } = await prepareDecision();
  await submitApplication(owner);
  assert.deepEqual(
    (await owner.post('/notifications/read', { applicationId: application.id })).body,
    { unreadCount: 1 },
  );
  assert.deepEqual((await owner.post('/notifications/read', {})).body, { unreadCount: 0 });
});

test("a decision's mail and push hold the reference and no personal data", async () => {
  const { owner, application, token } = await prepareDecision();
  await rejectAndDeliver(application);
  const notices = [
    ...environment.inbox.findMessages(owner.user.email),
    ...gateway.findPushes(token),
  ];
  const values = [
    application.reference,
    application.vehicle.vin,
    REJECTION_REASON,
    ...Object.values(buildProfile()),
  ];
  const findValues = (notice) => values.filter((value) => JSON.stringify(notice).includes(value));
  assert.deepEqual(notices.map(findValues), [[application.reference], [application.reference]]);
});

test('an Android push has a channel and no topic', async () => {
  const { application, token } = await prepareDecision('android');
  await rejectAndDeliver(application);
  const [{ platform, topic, android }] = gateway.findPushes(token);
  assert.deepEqual([platform, topic, android.notification.channel_id], [2, undefined, 'status']);
});

test('an iOS push has the bundle id as its topic and its data under body', async () => {
  const { application, token } = await prepareDecision('ios');
  await rejectAndDeliver(application);
  const [{ platform, topic, data }] = gateway.findPushes(token);
  assert.deepEqual(
    [platform, topic, data],
    [1, 'sa.mizalla.app', { body: { applicationId: application.id } }],
  );
});

test('a web token gets no gateway push', async () => {
  const { application, token } = await prepareDecision('web');
  await rejectAndDeliver(application);
  assert.deepEqual(gateway.findPushes(token), []);
});

for (const [name, reply] of [
  ['an HTTP error', { status: 502, body: {} }],
  ['a failed delivery', buildFailedReply('ServiceUnavailable')],
  ['a disabled platform', { status: 200, body: { counts: 0, logs: [] } }],
]) {
  test(`a push is repeated with the same id after ${name}`, async () => {
    const { application, token } = await prepareDecision();
    gateway.queuedReplies.push(reply);
    await rejectAndDeliver(application);
    const [firstPush, ...repeats] = gateway.findPushes(token);
    assert.deepEqual(repeats, [firstPush]);
  });
}

test('an unregistered token is deleted', async () => {
  const { owner, application, token } = await prepareDecision('ios');
  gateway.queuedReplies.push(buildFailedReply('Unregistered'));
  await rejectAndDeliver(application);
  await rejectAndDeliver(await submitApplication(owner));
  assert.equal(gateway.findPushes(token).length, 1);
});

test('a failed mail is retried without repeating the push', async (testContext) => {
  const { owner, application, token } = await prepareDecision();
  testContext.mock.method(server.mailer, 'sendMail', () => Promise.reject(new Error('ETIMEDOUT')), {
    times: 1,
  });
  await rejectAndDeliver(application);
  assert.deepEqual(
    [environment.inbox.findMessages(owner.user.email).length, gateway.findPushes(token).length],
    [1, 1],
  );
});

test('a decision that rolls back sends nothing', async () => {
  const { owner, application, token } = await prepareDecision();
  await sendAcceptance(reviewer, application, { insurerId: randomUUID() });
  await environment.drainJobs();
  assert.deepEqual(
    [...environment.inbox.findMessages(owner.user.email), ...gateway.findPushes(token)],
    [],
  );
});

test("a phone's next user gets none of the earlier user's pushes", async () => {
  const { application, token } = await prepareDecision();
  await (await server.createUser()).put('/me/push-token', { token, platform: 'android' });
  await rejectAndDeliver(application);
  assert.deepEqual(gateway.findPushes(token), []);
});

test('signing out cancels the retry of a push', async () => {
  const { owner, application, token } = await prepareDecision();
  let sendReply;
  gateway.queuedReplies.push(
    new Promise((resolve) => {
      sendReply = resolve;
    }),
  );
  await rejectApplication(reviewer, application);
  await waitUntil(() => gateway.findPushes(token).length > 0);

  await owner.post('/auth/sign-out');
  sendReply({ status: 502, body: {} });
  await environment.drainJobs();

  assert.equal(gateway.findPushes(token).length, 1);
});

test('a submission is pushed but not mailed', async () => {
  const { owner, token } = await prepareDecision();
  await submitApplication(owner);
  await environment.drainJobs();
  assert.equal(gateway.findPushes(token).length, 1);
  assert.deepEqual(environment.inbox.findMessages(owner.user.email), []);
});
