import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@mizalla/rules/dates';
import { RenewalRemindersService } from '../src/policies/renewal-reminders.service.js';
import { issuePolicy, submitApplication } from './support/scenarios.js';
import { setUpServer, startServer } from './support/test-server.js';

const server = await setUpServer();
const { environment } = server;

async function createInsuredOwner() {
  const [owner, reviewer] = [await server.createUser(), await server.createReviewer()];
  return { owner, reviewer, policy: await issuePolicy(owner, reviewer) };
}

function sendReminders(policy, daysLeft, instance = server) {
  instance.clock.setCurrentTime(addDays(policy.endDate, -daysLeft));
  return instance.app.get(RenewalRemindersService).sendDueReminders();
}

function listReminderDays(policy) {
  return environment
    .database('notifications')
    .where({ policyId: policy.id })
    .orderBy('createdAt')
    .pluck('reminderDays');
}

test('reminders go out once each, 30, 7 and 1 days before the end', async () => {
  const { policy } = await createInsuredOwner();
  for (const [daysLeft, expectedDays] of [
    [31, []],
    [30, [30]],
    [8, [30]],
    [7, [30, 7]],
    [2, [30, 7]],
    [1, [30, 7, 1]],
    [0, [30, 7, 1]],
  ]) {
    await sendReminders(policy, daysLeft);
    assert.deepEqual(await listReminderDays(policy), expectedDays, `${daysLeft} days left`);
  }
});

test('a reminder is a notification and a mail', async () => {
  const { owner, policy } = await createInsuredOwner();
  await sendReminders(policy, 30);
  await environment.drainJobs();
  const { items } = await (await server.createSession(owner)).getBody('/notifications');
  assert.deepEqual([items[0].kind, items[0].policyId], ['renewal', policy.id]);
  assert.ok(
    environment.inbox
      .findMessages(owner.user.email)
      .some(({ text }) => text.includes(policy.policyNumber)),
  );
});

test('after downtime only the latest due reminder is sent', async () => {
  const { policy } = await createInsuredOwner();
  await sendReminders(policy, 5);
  assert.deepEqual(await listReminderDays(policy), [7]);
});

test('an expired policy gets no reminder', async () => {
  const { policy } = await createInsuredOwner();
  await sendReminders(policy, -1);
  assert.deepEqual(await listReminderDays(policy), []);
});

test('a vehicle with an open application gets no reminder', async () => {
  const { owner, policy } = await createInsuredOwner();
  await submitApplication(owner, { vehicleId: policy.vehicleId });
  await sendReminders(policy, 7);
  assert.deepEqual(await listReminderDays(policy), []);
});

test('a vehicle with later cover gets no reminder', async () => {
  const { owner, reviewer, policy } = await createInsuredOwner();
  await issuePolicy(owner, reviewer, {
    vehicleId: policy.vehicleId,
    requestedStart: addDays(policy.startDate, 60),
  });
  await sendReminders(policy, 7);
  assert.deepEqual(await listReminderDays(policy), []);
});

test('two instances send a reminder once', async () => {
  const secondServer = await startServer(environment);
  const { policy } = await createInsuredOwner();
  await Promise.all([sendReminders(policy, 30), sendReminders(policy, 30, secondServer)]);
  assert.deepEqual(await listReminderDays(policy), [30]);
});
