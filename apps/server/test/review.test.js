import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError, assertFieldError, collectIds, countStatuses } from './support/api-client.js';
import { buildProfile, TODAY } from './support/builders.js';
import {
  acceptApplication,
  createVehicle,
  grantReadingConsent,
  issuePolicy,
  rejectApplication,
  REJECTION_REASON,
  sendAcceptance,
  sendRejection,
  submitApplication,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const { database } = server.environment;
const owner = await server.createUser();
const reviewer = await server.createReviewer();

const searchedOwner = await server.createUser({
  profile: buildProfile({ nationalId: '2520192523' }),
});
const searchedVehicle = await createVehicle(searchedOwner, {
  plateLetters: 'حسل',
  plateNumber: '34',
});
const searchedApplication = await rejectApplication(
  reviewer,
  await submitApplication(searchedOwner, { vehicleId: searchedVehicle.id }),
);

const getReview = async ({ id }) => (await reviewer.getBody(`/applications/${id}`)).review;

/** Returns the ids of `applications` in the order in which the queue lists them. */
async function getQueueOrder(query, applications) {
  const ids = await collectIds(reviewer, `/review/applications?limit=1&${query}`);
  return ids.filter((id) => applications.some((application) => application.id === id));
}

test('the queue lists applications under review, oldest first', async () => {
  const [older, newer] = [await submitApplication(owner), await submitApplication(owner)];
  assert.deepEqual(await getQueueOrder('', [older, newer, searchedApplication]), [
    older.id,
    newer.id,
  ]);
});

test('decided applications are listed by their latest decision', async () => {
  const [older, newer] = [await submitApplication(owner), await submitApplication(owner)];
  await acceptApplication(reviewer, newer);
  await acceptApplication(reviewer, older);
  assert.deepEqual(await getQueueOrder('status=accepted', [older, newer]), [older.id, newer.id]);
});

test('underReviewCount counts beyond the page', async () => {
  await Promise.all([submitApplication(owner), submitApplication(owner)]);
  const { underReviewCount } = await reviewer.getBody('/review/applications?limit=1');
  assert.equal(
    underReviewCount,
    (await collectIds(reviewer, '/review/applications?limit=100')).length,
  );
});

for (const [name, searchText] of [
  ['its reference', searchedApplication.reference],
  [
    'its reference in lower case with no prefix',
    searchedApplication.reference.slice(4).toLowerCase(),
  ],
  ['its Arabic plate', 'ح س ل ٣٤'],
  ['its Latin plate', '34 LSJ'],
  ['its VIN', searchedVehicle.vin.toLowerCase()],
  ['its national ID in Arabic digits', '٢٥٢٠١٩٢٥٢٣'],
]) {
  test(`search finds a decided application by ${name}`, async () => {
    assert.deepEqual(await collectIds(reviewer, `/review/applications?q=${searchText}`), [
      searchedApplication.id,
    ]);
  });
}

test('search treats a wildcard as text', async () => {
  assert.deepEqual(await collectIds(reviewer, '/review/applications?q=%25'), []);
});

test('a reviewer sees what was extracted, and the owner does not', async () => {
  const application = await submitApplication(owner);
  await grantReadingConsent(owner);
  const { body: extraction } = await owner.post(
    `/media/${application.documents.registration.id}/extract`,
  );
  assert.deepEqual((await getReview(application)).extractions, {
    license: null,
    registration: extraction,
    identity: null,
  });
  assert.equal((await owner.getBody(`/applications/${application.id}`)).review, undefined);
});

test('a reviewer is told when another owner has the same VIN', async () => {
  const application = await submitApplication(owner);
  assert.equal((await getReview(application)).isVinRegisteredToOtherOwner, false);
  await createVehicle(await server.createUser(), { vin: application.vehicle.vin });
  assert.equal((await getReview(application)).isVinRegisteredToOtherOwner, true);
});

test("a reviewer sees the vehicle's other policies", async () => {
  const { id, type, startDate, endDate, vehicleId } = await issuePolicy(owner, reviewer);
  const { existingPolicies } = await getReview(await submitApplication(owner, { vehicleId }));
  assert.deepEqual(existingPolicies, [{ id, type, startDate, endDate }]);
});

test('an acceptance records the reviewer, an event and a policy', async () => {
  const { status, reviewerId, events, policyId, id } = await acceptApplication(
    reviewer,
    await submitApplication(owner),
  );
  assert.deepEqual([status, reviewerId], ['accepted', reviewer.user.id]);
  assert.deepEqual(
    events.map((event) => event.status),
    ['under_review', 'accepted'],
  );
  assert.equal((await owner.getBody(`/policies/${policyId}`)).applicationId, id);
});

test('the owner sees the reason of a rejection', async () => {
  const { id } = await rejectApplication(reviewer, await submitApplication(owner));
  const { status, rejectionReason, events } = await owner.getBody(`/applications/${id}`);
  assert.deepEqual(
    [status, rejectionReason, events[1].note],
    ['rejected', REJECTION_REASON, REJECTION_REASON],
  );
});

test('a rejection needs a reason', async () => {
  assertFieldError(
    await sendRejection(reviewer, await submitApplication(owner), ' \u200f '),
    400,
    'reason',
  );
});

for (const [name, terms, expectedPath] of [
  ['no coverage', { coverage: [] }, 'coverage'],
  ['a negative premium', { premiumSar: -5 }, 'premiumSar'],
  ['a fractional deductible', { deductibleSar: 10.5 }, 'deductibleSar'],
  ['an excessive limit', { coverage: [{ item: 'السرقة', limitSar: 1e12 }] }, 'coverage.0.limitSar'],
  ['an unknown insurer', { insurerId: randomUUID() }, 'insurerId'],
]) {
  test(`an acceptance with ${name} leaves the application unchanged`, async () => {
    const application = await submitApplication(owner);
    assertFieldError(await sendAcceptance(reviewer, application, terms), 400, expectedPath);
    assert.deepEqual(await owner.getBody(`/applications/${application.id}`), application);
  });
}

test('a policy number is unique per insurer', async () => {
  const { policyNumber } = await issuePolicy(owner, reviewer);
  const application = await submitApplication(owner);
  assertFieldError(
    await sendAcceptance(reviewer, application, { policyNumber }),
    409,
    'policyNumber',
  );
  const { insurerId } = await server.createReviewer();
  assert.equal(
    (await sendAcceptance(reviewer, application, { policyNumber, insurerId })).status,
    200,
  );
});

test('a second decision gets 409 with the current status', async () => {
  const response = await sendAcceptance(reviewer, searchedApplication);
  assertError(response, 409, 'application_already_decided');
  assert.deepEqual(response.body.details, { status: 'rejected' });
});

test('when an acceptance races a rejection, exactly one is recorded', async () => {
  const colleague = await server.createReviewer();
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    const application = await submitApplication(owner);
    const responses = await Promise.all([
      sendAcceptance(reviewer, application),
      sendRejection(colleague, application),
    ]);
    assert.deepEqual(countStatuses(responses), { 200: 1, 409: 1 });

    const { status, events, policyId } = await owner.getBody(`/applications/${application.id}`);
    const notifications = await database('notifications').where({ applicationId: application.id });
    assert.deepEqual(
      [events.length, notifications.length, policyId !== null],
      [2, 2, status === 'accepted'],
    );
  }
});

test('a reviewer cannot decide their own application', async () => {
  const application = await submitApplication(reviewer);
  assertError(await sendAcceptance(reviewer, application), 403, 'own_application');
  assertError(await sendRejection(reviewer, application), 403, 'own_application');
});

test('a start date that passes during review stays as requested', async () => {
  const application = await submitApplication(owner);
  server.advanceClock(5 * 24 * 60 * 60_000);
  const { policyId } = await acceptApplication(reviewer, application);
  assert.equal((await owner.getBody(`/policies/${policyId}`)).startDate, TODAY);
});
