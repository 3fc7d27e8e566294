import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATE_LIMITS } from '../src/common/rate-limits.service.js';
import { assertSuccess, countStatuses, runInParallel } from './support/api-client.js';
import { buildIdempotencyHeader } from './support/builders.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const { environment } = server;
const owner = await server.createUser();

async function sendTicket(content) {
  assertSuccess(await owner.post('/support', content));
  await environment.drainJobs();
  return environment.inbox.messages[0];
}

test('the support contact comes from the settings', async () => {
  const { SUPPORT_EMAIL: email, SUPPORT_PHONE: phone } = environment.variables;
  assert.deepEqual(await server.anonymous.getBody('/support/contact'), { email, phone });
});

test('a ticket is mailed to support so that a reply reaches the user', async () => {
  const { to, replyTo, text } = await sendTicket({
    subject: 'استفسار',
    message: 'سطر أول\nسطر ثان',
  });
  assert.deepEqual([to, replyTo], [environment.variables.SUPPORT_EMAIL, owner.user.email]);
  assert.match(text, /استفسار\n\nسطر أول\nسطر ثان/);
});

test("a ticket's text reaches no header and no HTML", async () => {
  const { to, subject, html } = await sendTicket({
    subject: 'x\r\nBcc: other@example.com',
    message: '<b>x</b>',
  });
  assert.deepEqual(
    [to, subject.includes('Bcc'), html],
    [environment.variables.SUPPORT_EMAIL, false, null],
  );
});

test('tickets are limited per user and hour', async () => {
  const client = await server.createUser();
  const { points } = RATE_LIMITS.supportTicket;
  const responses = await runInParallel(points + 1, () =>
    client.post('/support', { subject: 'أ', message: 'ب' }),
  );
  assert.deepEqual(countStatuses(responses), { 201: points, 429: 1 });
});

test('repeats of one ticket do not count towards the limit', async () => {
  const client = await server.createUser();
  const request = ['/support', { subject: 'أ', message: 'ب' }, buildIdempotencyHeader()];
  const { points } = RATE_LIMITS.supportTicket;
  await client.post(...request);
  const responses = await runInParallel(points, () => client.post(...request));
  assert.deepEqual(countStatuses(responses), { 201: points });
});
