import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertFieldError, assertSuccess } from './support/api-client.js';
import { buildProfile, buildVehicle } from './support/builders.js';
import { generateEmail } from './support/test-environment.js';
import { setUpServer } from './support/test-server.js';

const TYPED_CASES = JSON.parse(
  readFileSync(new URL('../../../packages/rules/test/typed-input.json', import.meta.url)),
);

const server = await setUpServer();
const { database, inbox, keyring } = server.environment;

// Each function sends `typed` as the value of `field`, and returns the response
// and the stored value.

async function sendEmail({ typed }) {
  await database('rate_limits').delete();
  const response = await server.anonymous.post('/auth/email-code', { email: typed });
  return { response, storedValue: inbox.messages[0]?.to };
}

async function sendRecordField({ field, typed }) {
  const client = await server.createUser();
  const response =
    field in buildProfile()
      ? await client.put('/me', buildProfile({ [field]: typed }))
      : await client.post('/vehicles', buildVehicle({ [field]: typed }));
  return { response, storedValue: response.body[field] };
}

for (const { field, typed, expect: expected, why } of TYPED_CASES.filter(
  ({ field }) => field !== 'code',
)) {
  test(`${field}: ${why}`, async () => {
    const sendField = field === 'email' ? sendEmail : sendRecordField;
    const { response, storedValue } = await sendField({ field, typed });
    if (expected === null) return assertFieldError(response, 400, field);
    assertSuccess(response);
    assert.equal(storedValue, expected);
  });
}

for (const { typed, expect: expected, why } of TYPED_CASES.filter(
  ({ field }) => field === 'code',
)) {
  test(`code: ${why}`, async () => {
    const email = generateEmail();
    await server.anonymous.post('/auth/email-code', { email });
    await database('sign_in_codes').update({
      codeHash: keyring.computeHash('signInCode', `${email}:${expected}`),
    });

    const response = await server.anonymous.post('/auth/verify', { email, code: typed });
    if (expected === null) return assertFieldError(response, 400, 'code');
    assert.equal(response.body.user.email, email);
  });
}
