import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SESSION_LIFETIME_MS, SessionsService } from '../src/auth/sessions.service.js';
import { ACCESS_RULE } from '../src/common/http/access.js';
import { UsersController } from '../src/users/users.controller.js';
import { ApiClient, assertError, assertFieldError } from './support/api-client.js';
import { buildProfile, buildVehicle, JPEG_BYTES } from './support/builders.js';
import { listRoutes } from './support/list-routes.js';
import {
  createVehicle,
  populateAccount,
  prepareApplication,
  submitApplication,
  uploadFile,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const routes = listRoutes(server.app);
const owner = await server.createUser();
const otherUser = await server.createUser();
const reviewer = await server.createReviewer();
const { vehicle, photo, documents, application, policy } = await populateAccount(owner, reviewer);

function getRouteNames(accessRule) {
  return routes
    .filter((route) => route.accessRule === accessRule)
    .map((route) => route.name)
    .sort();
}

test('every route declares an access rule', () => {
  assert.deepEqual(getRouteNames(undefined), []);
});

test('a route with no access rule is refused', async (testContext) => {
  const handler = UsersController.prototype.getUser;
  Reflect.deleteMetadata(ACCESS_RULE, handler);
  testContext.after(() => Reflect.defineMetadata(ACCESS_RULE, 'user', handler));
  assertError(await reviewer.get('/me'), 403, 'forbidden');
});

test('only the expected routes are public', () => {
  assert.deepEqual(getRouteNames('anyone'), [
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /files/:id',
    'GET /health',
    'GET /insurers/:id/logo',
    'GET /support/contact',
    'POST /auth/email-code',
    'POST /auth/verify',
  ]);
});

test('the expected routes need the reviewer role', () => {
  assert.deepEqual(getRouteNames('reviewer'), [
    'GET /insurers',
    'GET /review/applications',
    'POST /applications/:id/accept',
    'POST /applications/:id/reject',
  ]);
});

const EXPECTED_OUTCOMES = {
  anyone: ['allowed', 'allowed', 'allowed'],
  user: [401, 'allowed', 'allowed'],
  reviewer: [401, 403, 'allowed'],
};

for (const { name, method, pattern, accessRule } of routes) {
  test(`${name} applies its rule to no session, an applicant and a reviewer`, async () => {
    const clients = [server.anonymous, await server.createUser(), await server.createReviewer()];
    const path = pattern.replace(':id', randomUUID());
    const responses = await Promise.all(clients.map((client) => client.sendRequest(method, path)));
    const outcomes = responses.map(({ status }) =>
      [401, 403, 500].includes(status) ? status : 'allowed',
    );
    assert.deepEqual(outcomes, EXPECTED_OUTCOMES[accessRule]);
  });
}

test('an unknown token is refused', async () => {
  assertError(
    await new ApiClient(server.url, { token: 'unknown' }).get('/me'),
    401,
    'unauthenticated',
  );
});

test('parallel requests each get the caller of their own token', async () => {
  const clients = [
    owner,
    new ApiClient(server.url, { token: 'unknown' }),
    reviewer,
    otherUser,
    owner,
  ];
  const callers = await Promise.all(
    clients.map(({ token }) => server.app.get(SessionsService).findCaller(token)),
  );
  assert.deepEqual(
    callers.map((caller) => caller?.id),
    clients.map(({ user }) => user?.id),
  );
});

test('signing out ends that session only', async () => {
  const phone = await server.createSession(owner);
  await phone.post('/auth/sign-out');
  assert.deepEqual([(await phone.get('/me')).status, (await owner.get('/me')).status], [401, 200]);
});

test('signing out of all devices ends every session', async () => {
  const phone = await server.createUser();
  const tablet = await server.createSession(phone);
  await phone.post('/auth/sign-out-all');
  assertError(await tablet.get('/me'), 401, 'unauthenticated');
});

test('a session expires', async () => {
  const client = await server.createUser();
  server.advanceClock(SESSION_LIFETIME_MS);
  assertError(await client.get('/me'), 401, 'unauthenticated');
});

test('a demotion applies to the next request', async () => {
  const client = await server.createReviewer();
  await client.getBody('/review/applications');
  await server.environment.users.setRole(client.user.id, 'applicant');
  assertError(await client.get('/review/applications'), 403, 'forbidden');
});

for (const [method, pattern, id, body] of [
  ['GET', '/vehicles/:id', vehicle.id],
  ['PUT', '/vehicles/:id', vehicle.id, buildVehicle()],
  ['PUT', '/vehicles/:id/cover-photo', vehicle.id, { mediaId: photo.id }],
  ['DELETE', '/vehicles/:id', vehicle.id],
  ['GET', '/media/:id/link', documents.license],
  ['POST', '/media/:id/extract', documents.license],
  ['DELETE', '/media/:id', photo.id],
  ['GET', '/applications/:id', application.id],
  ['GET', '/applications/reusable-documents?vehicleId=:id', vehicle.id],
  ['GET', '/policies/:id', policy.id],
  ['GET', '/policies/:id/summary', policy.id],
]) {
  test(`${method} ${pattern} answers 404 for another user's id`, async () => {
    assertError(
      await otherUser.sendRequest(method, pattern.replace(':id', id), body),
      404,
      'not_found',
    );
  });
}

test("lists hold none of another user's rows", async () => {
  const client = await server.createUser();
  for (const path of [
    '/vehicles',
    '/applications',
    `/applications?vehicleId=${vehicle.id}`,
    '/policies',
    '/notifications',
  ]) {
    assert.deepEqual((await client.getBody(path)).items, [], path);
  }
});

test("an upload cannot name another user's vehicle", async () => {
  assertError(
    await otherUser.uploadFile({ kind: 'vehicle_photo', vehicleId: vehicle.id, bytes: JPEG_BYTES }),
    404,
    'not_found',
  );
});

test("an application cannot name another user's vehicle", async () => {
  const body = await prepareApplication(otherUser, { vehicleId: vehicle.id });
  assertError(await otherUser.post('/applications', body), 404, 'not_found');
});

for (const [kind, mediaId] of Object.entries(documents)) {
  test(`an application cannot name another user's ${kind}`, async () => {
    const body = await prepareApplication(otherUser);
    body.documents[kind] = mediaId;
    assertFieldError(await otherUser.post('/applications', body), 404, `documents.${kind}`);
  });
}

test("a vehicle cannot name another user's registration", async () => {
  const body = buildVehicle({ registrationMediaId: documents.registration });
  assertFieldError(await otherUser.post('/vehicles', body), 404, 'registrationMediaId');
});

test("marking another user's application read changes nothing", async () => {
  const expected = await owner.getBody('/notifications');
  await otherUser.post('/notifications/read', { applicationId: application.id });
  assert.deepEqual(await owner.getBody('/notifications'), expected);
});

test('a profile body cannot set the role, id or email', async () => {
  const { body } = await otherUser.put(
    '/me',
    buildProfile({ role: 'reviewer', id: owner.user.id, email: 'a@example.com' }),
  );
  assert.deepEqual(
    [body.role, body.id, body.email],
    ['applicant', otherUser.user.id, otherUser.user.email],
  );
});

test('a vehicle body cannot set the owner', async () => {
  assert.equal(
    (await createVehicle(otherUser, { ownerId: owner.user.id })).ownerId,
    otherUser.user.id,
  );
});

test('an application body cannot set the status', async () => {
  assert.equal((await submitApplication(otherUser, { status: 'accepted' })).status, 'under_review');
});

test('a reviewer opens submitted documents but no other file', async () => {
  const draftDocument = await uploadFile(owner);
  const responses = await Promise.all(
    [documents.license, draftDocument.id, photo.id].map((id) => reviewer.get(`/media/${id}/link`)),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404, 404],
  );
});
