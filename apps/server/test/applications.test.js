import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@mizalla/rules/dates';
import {
  assertError,
  assertFieldError,
  collectIds,
  countStatuses,
  runInParallel,
} from './support/api-client.js';
import { APPLICANT_DATA, buildProfile, buildVehicle, TODAY } from './support/builders.js';
import {
  createVehicle,
  prepareApplication,
  rejectApplication,
  submitApplication,
  uploadDocuments,
  uploadFile,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const owner = await server.createUser();
const reviewer = await server.createReviewer();
const documents = await uploadDocuments(owner);

async function sendApplication(overrides) {
  return owner.post('/applications', await prepareApplication(owner, { documents, ...overrides }));
}

function getReusableDocuments(client, vehicleId) {
  return client.getBody(`/applications/reusable-documents?vehicleId=${vehicleId}`);
}

test('a submitted application is under review, with a reference and a first event', async () => {
  const { status, body } = await sendApplication();
  assert.deepEqual([status, body.status, body.policyId], [201, 'under_review', null]);
  assert.match(body.reference, /^APP-[A-Z0-9]{6}$/);
  assert.deepEqual(
    body.events.map((event) => [event.status, event.at]),
    [['under_review', body.submittedAt]],
  );
});

test('the confirmed fields and the profile are stored as submitted', async () => {
  const { applicantData, applicant } = await submitApplication(owner);
  assert.deepEqual([applicantData, applicant], [APPLICANT_DATA, buildProfile()]);
});

for (const [name, overrides, expectedPath] of [
  ['no sharing consent', { consent: false }, 'consent'],
  [
    'a missing document',
    { documents: { ...documents, registration: undefined } },
    'documents.registration',
  ],
  [
    'a document of another kind',
    { documents: { ...documents, identity: documents.license } },
    'documents.identity',
  ],
  [
    'a missing confirmed field',
    {
      applicantData: { ...APPLICANT_DATA, identity: { ...APPLICANT_DATA.identity, fullName: '' } },
    },
    'applicantData.identity.fullName',
  ],
  ['a start in the past', { requestedStart: addDays(TODAY, -1) }, 'requestedStart'],
  ['a start on day 91', { requestedStart: addDays(TODAY, 91) }, 'requestedStart'],
]) {
  test(`${name} is refused on its field`, async () => {
    assertFieldError(await sendApplication(overrides), 400, expectedPath);
  });
}

test('a start on day 90 is accepted', async () => {
  assert.equal((await sendApplication({ requestedStart: addDays(TODAY, 90) })).status, 201);
});

for (const timeZone of ['Asia/Riyadh', 'America/Los_Angeles', 'UTC']) {
  test(`the day ends at Riyadh's midnight on a server in ${timeZone}`, async () => {
    process.env.TZ = timeZone;
    server.clock.setCurrentTime('2027-03-01T20:59:00Z');
    assert.equal(
      (await sendApplication({ requestedStart: '2027-03-01' })).body.requestedStart,
      '2027-03-01',
    );
    server.clock.setCurrentTime('2027-03-01T21:00:00Z');
    assertFieldError(
      await sendApplication({ requestedStart: '2027-03-01' }),
      400,
      'requestedStart',
    );
  });
}

test('an incomplete profile cannot apply', async () => {
  const client = await server.createUser({ profile: null });
  assertError(
    await client.post('/applications', await prepareApplication(client)),
    422,
    'profile_incomplete',
  );
});

test("comprehensive cover needs the vehicle's value", async () => {
  const { id: vehicleId } = await createVehicle(owner, { valueSar: null });
  assertError(
    await sendApplication({ vehicleId, type: 'comprehensive' }),
    422,
    'vehicle_value_required',
  );
});

test('of 20 parallel submissions one is stored, and the others name it', async () => {
  const body = await prepareApplication(owner);
  const responses = await runInParallel(20, () => owner.post('/applications', body));
  assert.deepEqual(countStatuses(responses), { 201: 1, 409: 19 });
  assert.equal(
    new Set(responses.map((response) => response.body.id ?? response.body.details.applicationId))
      .size,
    1,
  );
});

test('the other type may be open for the same vehicle', async () => {
  const { vehicleId } = await submitApplication(owner);
  assert.equal((await sendApplication({ vehicleId, type: 'comprehensive' })).status, 201);
});

test('a rejected application can be submitted again with the same documents', async () => {
  const { vehicleId } = await rejectApplication(
    reviewer,
    await submitApplication(owner, { documents }),
  );
  assert.equal((await sendApplication({ vehicleId })).status, 201);
});

test('a reference that collides is regenerated', async (testContext) => {
  const { database } = server.environment;
  const { reference } = await submitApplication(owner);
  await database.raw(`
    create sequence insert_number;
    create function force_collision() returns trigger language plpgsql as $$ begin
      if nextval('insert_number') = 1 then new.reference = '${reference}'; end if;
      return new;
    end $$;
    create trigger force_collision before insert on applications
      for each row execute function force_collision()`);
  testContext.after(() => database.raw('drop function force_collision cascade'));

  assert.notEqual((await submitApplication(owner)).reference, reference);
  assert.deepEqual(await database('insert_number').pluck('last_value'), ['2']);
});

test('edits of the vehicle and profile leave a submitted application unchanged', async () => {
  const client = await server.createUser();
  const application = await submitApplication(client);
  await client.put(`/vehicles/${application.vehicleId}`, buildVehicle({ make: 'كيا' }));
  await client.put('/me', buildProfile({ fullName: 'اسم آخر' }));
  assert.deepEqual(await client.getBody(`/applications/${application.id}`), application);
});

test('pages list every application once, newest first', async () => {
  const client = await server.createUser();
  const expectedIds = [];
  while (expectedIds.length < 3) expectedIds.unshift((await submitApplication(client)).id);
  assert.deepEqual(await collectIds(client, '/applications?limit=2'), expectedIds);
});

test('the status filter narrows the items but not the counts', async () => {
  const client = await server.createUser();
  await submitApplication(client);
  const rejected = await rejectApplication(reviewer, await submitApplication(client));
  assert.deepEqual(await client.getBody('/applications?status=rejected'), {
    items: [rejected],
    nextCursor: null,
    counts: { all: 2, under_review: 1, accepted: 0, rejected: 1 },
  });
});

test("the vehicle filter lists that vehicle's applications", async () => {
  const { id, vehicleId } = await submitApplication(owner);
  assert.deepEqual(await collectIds(owner, `/applications?vehicleId=${vehicleId}`), [id]);
});

test('the number of queries does not depend on the page size', async () => {
  await runInParallel(5, () => sendApplication());
  const countListQueries = (limit) =>
    server.countQueries(() => owner.getBody(`/applications?limit=${limit}`));
  assert.equal(await countListQueries(100), await countListQueries(1));
});

test('a first application has no documents to reuse', async () => {
  const client = await server.createUser();
  const { id } = await createVehicle(client);
  assert.deepEqual(await getReusableDocuments(client, id), {
    license: null,
    registration: null,
    identity: null,
  });
});

test('another vehicle reuses the licence and identity but not the registration', async () => {
  const client = await server.createUser();
  const application = await submitApplication(client);
  assert.deepEqual(await getReusableDocuments(client, (await createVehicle(client)).id), {
    license: { media: application.documents.license, fields: APPLICANT_DATA.license },
    identity: { media: application.documents.identity, fields: APPLICANT_DATA.identity },
    registration: null,
  });
});

test('the same vehicle reuses its submitted registration with the confirmed fields', async () => {
  const application = await submitApplication(owner);
  const { registration } = await getReusableDocuments(owner, application.vehicleId);
  assert.deepEqual(registration, {
    media: application.documents.registration,
    fields: APPLICANT_DATA.registration,
  });
});

test('a newer registration on the vehicle is offered with no confirmed fields', async () => {
  const { vehicle } = await submitApplication(owner);
  const newerFile = await uploadFile(owner, { kind: 'registration', vehicleId: vehicle.id });
  const { registration } = await getReusableDocuments(owner, vehicle.id);
  assert.deepEqual(registration, { media: newerFile, fields: null });
});
