import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATE_LIMITS } from '../src/common/rate-limits.service.js';
import {
  ApiClient,
  assertError,
  assertFieldError,
  assertSuccess,
  countStatuses,
  runInParallel,
} from './support/api-client.js';
import { buildProfile } from './support/builders.js';
import { generateEmail } from './support/test-environment.js';
import { setUpServer, startServer } from './support/test-server.js';

const smtpFaults = new Map();
const server = await setUpServer({
  smtpOptions: {
    onRcptTo({ address }, _session, callback) {
      const fault = smtpFaults.get(address);
      if (fault === 'no reply') return;
      callback(fault && Object.assign(new Error(`Refused ${address}`), { responseCode: fault }));
    },
  },
});
const { anonymous, environment } = server;
const { inbox, database } = environment;

const sendCodeRequest = (email, headers) => anonymous.post('/auth/email-code', { email }, headers);
const verifyCode = (email, code) => anonymous.post('/auth/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const queryLimit = (limitName) => database('rate_limits').whereLike('key', `${limitName}:%`);

async function requestCode(email) {
  await queryLimit('codeResend').delete();
  assertSuccess(await sendCodeRequest(email));
  return inbox.findMessages(email)[0].text.match(/\d{6}/)[0];
}

async function signIn(email) {
  return assertSuccess(await verifyCode(email, await requestCode(email)));
}

async function exhaustIpLimit(testContext) {
  await requestCode(generateEmail());
  await queryLimit('codeSendPerIp').update({ points: RATE_LIMITS.codeSendPerIp.points });
  testContext.after(() => queryLimit('codeSendPerIp').delete());
}

test('an emailed code opens a session for a new applicant', async () => {
  const email = generateEmail();
  const user = await new ApiClient(server.url, await signIn(email)).getBody('/me');
  assert.deepEqual([user.email, user.role, user.fullName], [email, 'applicant', null]);
});

test('the code is the only number in the text of a right-to-left mail', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  const [{ text, html }] = inbox.findMessages(email);
  assert.deepEqual(text.match(/\d+/g), [code]);
  assert.match(html, new RegExp(`dir="rtl"[^]*${code}`));
});

test('isNew stays true until the profile is saved', async () => {
  const email = generateEmail();
  await signIn(email);
  const secondSession = await signIn(email);
  assert.equal(secondSession.isNew, true);
  await new ApiClient(server.url, secondSession).put('/me', buildProfile());
  assert.equal((await signIn(email)).isNew, false);
});

test('signing in after an account deletion creates a new account', async () => {
  const client = await server.createUser();
  await client.delete('/me');
  const { isNew, user } = await signIn(client.user.email);
  assert.equal(isNew, true);
  assert.notEqual(user.id, client.user.id);
});

test('an address in capitals opens the same account', async () => {
  const email = generateEmail();
  assert.equal((await signIn(email.toUpperCase())).user.id, (await signIn(email)).user.id);
});

test('the right code works on the third attempt', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await runInParallel(2, () => verifyCode(email, getWrongCode(code)));
  assert.equal((await verifyCode(email, code)).status, 200);
});

test('of 20 parallel wrong guesses only three count, and they invalidate the code', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await queryLimit('codeAttempt').delete();
  await runInParallel(20, () => verifyCode(email, getWrongCode(code)));
  assert.deepEqual(await queryLimit('codeAttempt').pluck('points'), [3]);
  assertFieldError(await verifyCode(email, code), 400, 'code');
});

test('a code that is sent twice in parallel opens one session', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  assert.deepEqual(countStatuses(await runInParallel(2, () => verifyCode(email, code))), {
    200: 1,
    400: 1,
  });
});

test('a code expires after ten minutes', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  server.advanceClock(10 * 60_000);
  assertFieldError(await verifyCode(email, code), 400, 'code');
});

test('the eleventh attempt of a day is refused across resends, even with the right code', async () => {
  const email = generateEmail();
  let code;
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    if (attemptIndex % 3 === 0) code = await requestCode(email);
    assertFieldError(await verifyCode(email, getWrongCode(code)), 400, 'code');
  }
  assertError(await verifyCode(email, code), 429, 'too_many_requests');
});

test('parallel requests send one mail and state when to retry', async () => {
  const email = generateEmail();
  const responses = await runInParallel(10, () => sendCodeRequest(email));
  assert.deepEqual(countStatuses(responses), { 200: 1, 429: 9 });
  assert.match(responses.find(({ status }) => status === 429).headers.get('retry-after'), /^\d+$/);
  assert.equal(inbox.findMessages(email).length, 1);
});

test('the sixth code of an hour is refused', async () => {
  const email = generateEmail();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) await requestCode(email);
  await queryLimit('codeResend').delete();
  assertError(await sendCodeRequest(email), 429, 'too_many_requests');
});

test('a successful sign-in clears the wait before the next code', async () => {
  const email = generateEmail();
  await signIn(email);
  assert.equal((await sendCodeRequest(email)).status, 200);
});

test('known and unknown addresses get the same reply', async () => {
  const { user } = await server.createUser();
  assert.deepEqual(
    (await sendCodeRequest(user.email)).body,
    (await sendCodeRequest(generateEmail())).body,
  );
});

test('X-Forwarded-For does not lift the per-IP limit', async (testContext) => {
  await exhaustIpLimit(testContext);
  assertError(
    await sendCodeRequest(generateEmail(), { 'X-Forwarded-For': '203.0.113.7' }),
    429,
    'too_many_requests',
  );
});

test('X-Forwarded-For counts when it comes from a proxy in TRUST_PROXY', async (testContext) => {
  const proxiedServer = await startServer(environment, { TRUST_PROXY: '127.0.0.1' });
  await exhaustIpLimit(testContext);
  const response = await proxiedServer.anonymous.post(
    '/auth/email-code',
    { email: generateEmail() },
    { 'X-Forwarded-For': '203.0.113.7' },
  );
  assert.equal(response.status, 200);
});

for (const email of [
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  '<b>@example.com',
]) {
  test(`no mail is sent to ${JSON.stringify(email)}`, async () => {
    const messageCount = inbox.messages.length;
    assertFieldError(await sendCodeRequest(email), 400, 'email');
    assert.equal(inbox.messages.length, messageCount);
  });
}

for (const fault of [451, 'no reply']) {
  test(`SMTP ${fault} answers 503, and sign-in works once mail recovers`, async () => {
    const email = generateEmail();
    smtpFaults.set(email, fault);
    assertError(await sendCodeRequest(email), 503, 'mail_unavailable');
    smtpFaults.delete(email);
    assert.equal((await signIn(email)).user.email, email);
  });
}

test('SMTP 550 is reported on the email field', async () => {
  const email = generateEmail();
  smtpFaults.set(email, 550);
  assertFieldError(await sendCodeRequest(email), 400, 'email');
});

test('a failed send deletes its code, refunds the hourly count and keeps the resend delay', async () => {
  const email = generateEmail();
  smtpFaults.set(email, 451);
  await Promise.all([database('sign_in_codes').delete(), queryLimit('codeSend').delete()]);
  await sendCodeRequest(email);
  assert.deepEqual(await database('sign_in_codes'), []);
  assert.deepEqual(await queryLimit('codeSend').pluck('points'), [0]);
  assertError(await sendCodeRequest(email), 429, 'too_many_requests');
});

test('an SMTP error that quotes the address is logged without it', async () => {
  const email = generateEmail();
  smtpFaults.set(email, 451);
  await sendCodeRequest(email);
  assert.match(server.logLines.join(), /"responseCode":451/);
  assert.ok(!server.logLines.join().includes(email));
});
