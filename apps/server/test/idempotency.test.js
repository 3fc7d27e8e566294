import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertSuccess, countStatuses, runInParallel } from './support/api-client.js';
import { buildIdempotencyHeader, buildVehicle, JPEG_BYTES } from './support/builders.js';
import { prepareApplication } from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const owner = await server.createUser();

function sendCreate(path, body, headers) {
  return path === '/media' ? owner.uploadFile(body, headers) : owner.post(path, body, headers);
}

for (const [path, prepareBody, changes] of [
  ['/vehicles', () => buildVehicle(), { colour: 'أحمر' }],
  [
    '/media',
    () => ({ kind: 'license', bytes: JPEG_BYTES }),
    { bytes: Buffer.concat([JPEG_BYTES], 2000) },
  ],
  ['/applications', () => prepareApplication(owner), { type: 'comprehensive' }],
  ['/support', () => ({ subject: 'موضوع', message: 'رسالة' }), { message: 'رسالة أخرى' }],
]) {
  test(`POST ${path} returns one result for parallel and later repeats`, async () => {
    const request = [path, await prepareBody(), buildIdempotencyHeader()];
    const responses = [
      ...(await runInParallel(4, () => sendCreate(...request))),
      await sendCreate(...request),
    ];
    assert.deepEqual(countStatuses(responses), { 201: 5 });
    assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  });

  test(`POST ${path} names the first result when the key comes with other content`, async () => {
    const [body, headers] = [await prepareBody(), buildIdempotencyHeader()];
    const { id } = assertSuccess(await sendCreate(path, body, headers));
    const response = await sendCreate(path, { ...body, ...changes }, headers);
    assertError(response, 409, 'idempotency_conflict');
    assert.deepEqual(response.body.details, { id });
  });
}

test('two users may send the same key', async () => {
  const request = ['/vehicles', buildVehicle(), buildIdempotencyHeader()];
  const otherUser = await server.createUser();
  await owner.post(...request);
  assert.equal((await otherUser.post(...request)).body.ownerId, otherUser.user.id);
});

test('an application that is repeated after its start date has passed is still returned', async () => {
  const request = ['/applications', await prepareApplication(owner), buildIdempotencyHeader()];
  const application = assertSuccess(await owner.post(...request));
  server.advanceClock(24 * 60 * 60_000);
  assert.deepEqual((await owner.post(...request)).body, application);
});

test('a key that is no UUID is refused', async () => {
  assertError(
    await owner.post('/vehicles', buildVehicle(), { 'Idempotency-Key': 'abc' }),
    400,
    'invalid_input',
  );
});
