import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, countDaysBetween } from '../src/dates.js';
import {
  canRenewPolicy,
  countDaysLeft,
  getDueReminderDays,
  getPolicyEndDate,
  getPolicyState,
  getRenewalStartDate,
  sortPolicies,
} from '../src/policy-dates.js';
import { getVehicleCover } from '../src/vehicle-cover.js';
import { TODAY } from './support.js';

const buildPolicy = (startDate) => ({ startDate, endDate: getPolicyEndDate(startDate) });

const POLICIES_2027_TO_2032 = Array.from(
  { length: countDaysBetween('2027-01-01', '2033-01-01') },
  (_, index) => buildPolicy(addDays('2027-01-01', index)),
);

function testEveryStartDate(title, assertPolicy) {
  test(`for every start in 2027-2032, ${title}`, () => POLICIES_2027_TO_2032.forEach(assertPolicy));
}

testEveryStartDate('the day after the end is the anniversary', ({ startDate, endDate }) => {
  const monthAndDay = startDate.slice(5).replace('02-29', '03-01');
  assert.equal(addDays(endDate, 1), `${Number(startDate.slice(0, 4)) + 1}-${monthAndDay}`);
});

testEveryStartDate('the policy is active from start to end inclusive', (policy) => {
  const { startDate, endDate } = policy;
  const dates = [addDays(startDate, -1), startDate, endDate, addDays(endDate, 1)];
  assert.deepEqual(
    dates.map((date) => getPolicyState(policy, date)),
    ['upcoming', 'active', 'active', 'expired'],
  );
});

testEveryStartDate('zero days are left on the last day', (policy) => {
  assert.equal(countDaysLeft(policy, policy.endDate), 0);
});

testEveryStartDate('renewal opens 89 days before the end', (policy) => {
  assert.equal(canRenewPolicy(policy, addDays(policy.endDate, -90)), false);
  assert.equal(canRenewPolicy(policy, addDays(policy.endDate, -89)), true);
});

testEveryStartDate('an early renewal leaves no gap', (policy) => {
  assert.equal(getRenewalStartDate(policy, policy.startDate), addDays(policy.endDate, 1));
});

testEveryStartDate('only the latest reminder is due', (policy) => {
  const reminders = [31, 30, 8, 7, 2, 1, 0, -1].map((daysLeft) =>
    getDueReminderDays(policy, addDays(policy.endDate, -daysLeft)),
  );
  assert.deepEqual(reminders, [null, 30, 30, 7, 7, 1, 1, null]);
});

test('a start on 29 February ends on 28 February', () => {
  assert.equal(getPolicyEndDate('2028-02-29'), '2029-02-28');
});

test('an expired policy renews from today', () => {
  assert.equal(getRenewalStartDate(buildPolicy('2025-01-01'), TODAY), TODAY);
});

test('policies sort as active, upcoming, expired', () => {
  const expected = ['2026-02-01', '2026-09-01', '2027-02-01', '2025-06-01', '2024-01-01'];
  const policies = [...expected].sort().map(buildPolicy);
  assert.deepEqual(
    sortPolicies(policies, TODAY).map((policy) => policy.startDate),
    expected,
  );
});

for (const [title, startDates, openApplications, expectedState] of [
  ['an active policy', ['2026-09-01'], [], 'insured'],
  ['a policy in its last month', ['2026-01-20'], [], 'ending_soon'],
  ['a renewed policy in its last month', ['2026-01-20', '2027-01-20'], [], 'insured'],
  ['only an upcoming policy', ['2027-01-20'], [], 'starting_soon'],
  ['only an open application', [], [{ type: 'third_party' }], 'under_review'],
  ['only an expired policy', ['2025-01-01'], [], 'none'],
]) {
  test(`a vehicle with ${title} has cover state ${expectedState}`, () => {
    const vehicle = { policies: startDates.map(buildPolicy), openApplications };
    assert.equal(getVehicleCover(vehicle, TODAY).state, expectedState);
  });
}
