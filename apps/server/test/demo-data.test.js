import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysLeft, getPolicyState } from '@mizalla/rules/policy-dates';
import { APPLICANT_EMAIL } from '../dev/seed/demo-people.js';
import { seedDemoData } from '../dev/seed/seed-demo-data.js';
import { TODAY } from './support/builders.js';
import { createEnvironment, startServer } from './support/test-server.js';

test('seeding twice gives the demo applicant one set of data in every state', async (testContext) => {
  const environment = await createEnvironment(testContext);
  const server = await startServer(environment);
  await seedDemoData(server.app, server);
  await seedDemoData(server.app, server);

  const applicant = await environment.createSession(
    server,
    await environment.users.findUserByEmail(APPLICANT_EMAIL),
  );
  const { items: policies } = await applicant.getBody('/policies');
  assert.deepEqual(
    policies.map((policy) => getPolicyState(policy, TODAY)),
    ['active', 'active', 'upcoming', 'expired'],
  );
  assert.equal(countDaysLeft(policies[0], TODAY), 18);
  assert.deepEqual((await applicant.getBody('/applications')).counts, {
    all: 6,
    under_review: 1,
    accepted: 4,
    rejected: 1,
  });
  assert.equal((await applicant.getBody('/notifications')).unreadCount, 1);
});
