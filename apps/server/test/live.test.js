import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SESSION_LIFETIME_MS } from '../src/auth/sessions.service.js';
import { LiveService } from '../src/live/live.service.js';
import { acceptApplication, submitApplication } from './support/scenarios.js';
import { setUpServer, startServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const server = await setUpServer();

/** Events arrive in commit order, so the client's own event proves the earlier one was filtered. */
async function assertReceivesOnlyOwnEvents(client, { messages }) {
  await submitApplication(await server.createUser());
  const { id } = await submitApplication(client);
  await waitUntil(() => messages.some((message) => message.id === id));
  assert.deepEqual(messages, [
    { type: 'ready' },
    { type: 'application', id, status: 'under_review' },
  ]);
}

test('a decision on one instance reaches the owner on another', async () => {
  const owner = await (await startServer(server.environment)).createUser();
  const { messages } = await owner.openLiveSocket();
  const { id } = await acceptApplication(
    await server.createReviewer(),
    await submitApplication(owner),
  );
  assert.deepEqual(await waitUntil(() => messages[2]), {
    type: 'application',
    id,
    status: 'accepted',
  });
});

test('a reviewer receives the event of a new application', async () => {
  const { messages } = await (await server.createReviewer()).openLiveSocket();
  const { id } = await submitApplication(await server.createUser());
  assert.deepEqual(await waitUntil(() => messages[1]), {
    type: 'application',
    id,
    status: 'under_review',
  });
});

test("an applicant receives no event of another user's application", async () => {
  const client = await server.createUser();
  await assertReceivesOnlyOwnEvents(client, await client.openLiveSocket());
});

test("a demoted reviewer's open socket receives no events of other users", async () => {
  const client = await server.createReviewer();
  const connection = await client.openLiveSocket();
  await server.environment.users.setRole(client.user.id, 'applicant');
  await assertReceivesOnlyOwnEvents(client, connection);
});

test('a ping is answered', async () => {
  const { socket, messages } = await (await server.createUser()).openLiveSocket();
  socket.send('{"type":"ping"}');
  await once(socket, 'message');
  assert.deepEqual(messages[1], { type: 'pong' });
});

for (const firstMessage of ['{"token":"unknown"}', '{"token":{}}', 'null', '{']) {
  test(`the first message ${firstMessage} closes the socket with 4401`, async () => {
    const { closeCode, messages } = await server.anonymous.openLiveSocket(firstMessage);
    assert.deepEqual([await closeCode, messages], [4401, []]);
  });
}

test('an oversized message closes the socket', async () => {
  const { closeCode } = await server.anonymous.openLiveSocket('x'.repeat(2000));
  assert.equal(await closeCode, 1009);
});

for (const [method, path] of [
  ['POST', '/auth/sign-out'],
  ['DELETE', '/me'],
]) {
  test(`${method} ${path} closes the session's socket with 4401`, async () => {
    const client = await server.createUser();
    const { closeCode } = await client.openLiveSocket();
    await client.sendRequest(method, path);
    assert.equal(await closeCode, 4401);
  });
}

test('the heartbeat closes the socket of an expired session with 4401', async () => {
  const { closeCode } = await (await server.createUser()).openLiveSocket();
  server.advanceClock(SESSION_LIFETIME_MS);
  await server.app.get(LiveService).checkConnections();
  assert.equal(await closeCode, 4401);
});
