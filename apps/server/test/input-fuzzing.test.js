import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { runInParallel } from './support/api-client.js';
import { buildPolicyTerms, buildProfile, buildVehicle, JPEG_BYTES } from './support/builders.js';
import { listRoutes } from './support/list-routes.js';
import { populateAccount, prepareApplication, submitApplication } from './support/scenarios.js';
import { generateEmail } from './support/test-environment.js';
import { setUpServer } from './support/test-server.js';

const FUZZ_VALUES = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    ['a', 'b'],
    { toString: 1 },
    JSON.parse('{"__proto__":{"role":"reviewer"}}'),
  ],
  ...[0, -1, 1.5, 2 ** 31, 1e21, 1e308, '9'.repeat(400)],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '😀',
    '?',
    "'; --",
    '../..',
    '%',
    'constructor',
    '__proto__',
    'ﷺ'.repeat(50),
    'x'.repeat(6000),
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    '2027-02-30',
    `${'9'.repeat(14)}_00000000-0000-0000-0000-000000000000`,
  ],
  JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
    seed: 2027,
    numRuns: 10,
  }),
];
const MALFORMED_BODIES = [
  '{',
  '{"a":1}}',
  '\0',
  '['.repeat(60_000) + ']'.repeat(60_000),
  `"${'x'.repeat(200_000)}"`,
];
const CONTENT_TYPES = [
  'application/json',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];

const server = await setUpServer();
const owner = await server.createUser();
const reviewer = await server.createReviewer();
const { vehicle, photo, documents, policy } = await populateAccount(owner, reviewer);
const application = await submitApplication(owner, { documents });
const applicationBody = await prepareApplication(owner, { documents });
const openApiDocument = await server.anonymous.getBody('/openapi.json');

function encodeForUrl(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** Yields copies of `value` in which the whole, or one nested member, is `fuzzValue`. */
function* replaceEachMember(value, fuzzValue) {
  yield fuzzValue;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, member] of Object.entries(value)) {
    for (const replacement of replaceEachMember(member, fuzzValue)) {
      yield Object.assign(structuredClone(value), { [key]: replacement });
    }
  }
}

/** Returns a valid client, path and body, so that the fuzz value is the only fault. */
async function prepareValidRequest({ name, pattern, accessRule }) {
  const vehicleBody = buildVehicle({ registrationMediaId: null, registrationExpiryDate: null });
  const bodies = {
    'POST /auth/email-code': { email: generateEmail() },
    'POST /auth/verify': { email: generateEmail(), code: '123456' },
    'PUT /me': buildProfile(),
    'PUT /me/push-token': { token: 'token', platform: 'ios' },
    'PUT /me/reading-consent': { granted: true },
    'POST /vehicles': vehicleBody,
    'PUT /vehicles/:id': vehicleBody,
    'PUT /vehicles/:id/cover-photo': { mediaId: photo.id },
    'POST /applications': applicationBody,
    'POST /applications/:id/accept': buildPolicyTerms({ insurerId: reviewer.insurerId }),
    'POST /applications/:id/reject': { reason: 'سبب' },
    'POST /notifications/read': { applicationId: application.id },
    'POST /support': { subject: 'موضوع', message: 'رسالة' },
  };
  const ids = {
    vehicles: vehicle.id,
    media: documents.license,
    files: photo.id,
    applications: application.id,
    policies: policy.id,
    insurers: reviewer.insurerId,
  };
  const path = pattern.replace(':id', ids[pattern.split('/')[1]]);
  const client =
    name === 'DELETE /me'
      ? await server.createUser()
      : await server.createSession(accessRule === 'reviewer' ? reviewer : owner);
  return { client, path, body: bodies[name] };
}

/** Undoes a request that succeeded, so that the next fuzz value is not stopped by a conflict. */
async function undoRequest(routeName, { id }) {
  const { database } = server.environment;
  if (routeName === 'POST /support') await database('rate_limits').delete();
  if (routeName === 'POST /vehicles') await database('vehicles').where({ id }).delete();
  if (routeName === 'POST /applications') await database('applications').where({ id }).delete();
  if (/accept|reject/.test(routeName)) {
    await database('policies').where({ applicationId: id }).delete();
    await database('status_events').where({ applicationId: id }).delete();
    await database('applications')
      .where({ id })
      .update({ status: 'under_review', decidedAt: null, encryptedRejectionReason: null });
  }
}

/** Yields `[path, body, headers]` with a fuzz value in each position of a valid request. */
function* generateFuzzedRequests({ method, pattern }, { path, body, queryNames }) {
  for (const fuzzValue of FUZZ_VALUES) {
    const urlValue = encodeForUrl(fuzzValue);
    yield [pattern.replace(/:id|\*/, urlValue), body, { 'Idempotency-Key': urlValue }];
    for (const name of queryNames) yield [`${path}?${name}=${urlValue}`];
    if (body) for (const fuzzedBody of replaceEachMember(body, fuzzValue)) yield [path, fuzzedBody];
  }
  for (const name of queryNames) yield [`${path}?${name}=1&${name}=2`];
  if (method === 'GET') return;
  for (const text of MALFORMED_BODIES) {
    for (const contentType of CONTENT_TYPES) {
      yield [path, Buffer.from(text), { 'Content-Type': contentType }];
    }
  }
}

function assertHandled({ status, body }, request) {
  const hasArabicErrors = () =>
    [body.message, ...Object.values(body.fields ?? {})].every((text) => /[ء-ي]/.test(text));
  if (status < 400 || (status < 500 && hasArabicErrors())) return;
  assert.fail(`${status} ${JSON.stringify(body)} for ${JSON.stringify(request).slice(0, 2000)}`);
}

for (const route of listRoutes(server.app)) {
  test(`${route.name} answers fuzzed input without a server error`, async () => {
    const { client, path, body } = await prepareValidRequest(route);
    const operation =
      openApiDocument.paths[route.pattern.replace(':id', '{id}')]?.[route.method.toLowerCase()];
    assert.equal(
      body !== undefined,
      operation?.requestBody?.content['application/json'] !== undefined,
    );
    const queryNames =
      operation?.parameters
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name) ?? [];

    async function sendAndCheck(...request) {
      const response = await client.sendRequest(route.method, ...request);
      assertHandled(response, request);
      if (response.status < 300) await undoRequest(route.name, response.body);
    }

    const requests = generateFuzzedRequests(route, { path, body, queryNames });
    await runInParallel(4, async () => {
      for (const request of requests) await sendAndCheck(...request);
    });
  });
}

test('POST /media answers fuzzed multipart fields without a server error', async () => {
  const client = await server.createUser();
  for (const fuzzValue of FUZZ_VALUES) {
    const text = typeof fuzzValue === 'string' ? fuzzValue : JSON.stringify(fuzzValue);
    for (const name of ['kind', 'vehicleId', 'fileName', 'file', text]) {
      assertHandled(await client.uploadFile({ kind: 'license', bytes: JPEG_BYTES, [name]: text }), [
        name,
        text,
      ]);
    }
  }
});
