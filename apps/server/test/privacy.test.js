import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { SESSION_LIFETIME_MS } from '../src/auth/sessions.service.js';
import { JobsService } from '../src/common/jobs.service.js';
import { ABANDONED_UPLOAD_AGE_MS } from '../src/media/media.service.js';
import { RetentionService } from '../src/privacy/retention.service.js';
import { UsersService } from '../src/users/users.service.js';
import { assertError } from './support/api-client.js';
import { APPLICANT_DATA, buildProfile, JPEG_BYTES } from './support/builders.js';
import { dumpDatabase } from './support/dump-database.js';
import {
  createVehicle,
  grantReadingConsent,
  populateAccount,
  rejectApplication,
  REJECTION_REASON,
  submitApplication,
  uploadFile,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const { environment } = server;
const { database } = environment;

const findValuesIn = (text, values) => values.filter((value) => text.includes(value));
const deleteExpiredRecords = () => server.app.get(RetentionService).deleteExpiredRecords();

async function createPopulatedAccount() {
  const [owner, reviewer] = [await server.createUser(), await server.createReviewer()];
  return { owner, reviewer, ...(await populateAccount(owner, reviewer)) };
}

function listPersonalValues({ owner, ticket }) {
  return [
    owner.token,
    owner.user.email,
    ticket.subject,
    ticket.message,
    REJECTION_REASON,
    ...Object.values(buildProfile()),
    ...Object.values(APPLICANT_DATA.license),
  ];
}

test('consents are listed with their times', async () => {
  const owner = await server.createUser();
  const { readingConsentAt } = await grantReadingConsent(owner);
  const { id: applicationId, reference, consentAt } = await submitApplication(owner);
  await grantReadingConsent(owner);
  assert.deepEqual(await owner.getBody('/me/consents'), {
    readingConsentAt,
    sharing: [{ applicationId, reference, consentAt }],
  });
});

test("the export holds the user's records", async () => {
  const { owner, ticket } = await createPopulatedAccount();
  const records = JSON.parse(strFromU8(unzipSync(await owner.getBody('/me/export'))['data.json']));
  assert.deepEqual([records.user, records.supportTickets], [await owner.getBody('/me'), [ticket]]);
  for (const name of ['vehicles', 'applications', 'policies', 'notifications']) {
    assert.deepEqual(records[name], (await owner.getBody(`/${name}`)).items);
  }
});

test("the export holds exactly the user's files, decrypted", async () => {
  const { owner, mediaIds } = await createPopulatedAccount();
  const entries = unzipSync(await owner.getBody('/me/export'));
  const { files } = JSON.parse(strFromU8(entries['data.json']));
  assert.deepEqual(files.map(({ id }) => id).sort(), mediaIds.sort());
  for (const { id, path } of files) {
    assert.deepEqual(Buffer.from(entries[path]), await owner.downloadFile(id));
  }
});

test('the export goes beyond one page of a list', async () => {
  const owner = await server.createUser();
  for (let vehicleCount = 0; vehicleCount < 101; vehicleCount += 1) await createVehicle(owner);
  assert.equal(
    JSON.parse(strFromU8(unzipSync(await owner.getBody('/me/export'))['data.json'])).vehicles
      .length,
    101,
  );
});

test('the export fails visibly when a file cannot be read', async (testContext) => {
  const { owner } = await createPopulatedAccount();
  testContext.mock.method(server.fileStore, 'getFile', () => Promise.reject(new Error('EIO')));
  await assert.rejects(owner.getBody('/me/export'));
});

test('deleting an account leaves none of its rows or files', async () => {
  const { owner, vehicle, application, policy, ticket, mediaIds } = await createPopulatedAccount();
  assert.equal((await owner.delete('/me')).status, 204);
  await environment.drainJobs();

  const identifiers = [
    owner.user.id,
    vehicle.vin,
    application.id,
    application.reference,
    policy.id,
    ticket.id,
    ...mediaIds,
  ];
  assert.deepEqual(findValuesIn(await dumpDatabase(database), identifiers), []);
  assert.deepEqual(findValuesIn((await environment.findStoredPaths()).join(), mediaIds), []);
  assertError(await owner.get('/me'), 401, 'unauthenticated');
});

test('deleting an account removes its code, its counts and its queued jobs', async () => {
  const owner = await server.createUser();
  await environment.drainJobs();
  await database('rate_limits').delete();
  await server.anonymous.post('/auth/email-code', { email: owner.user.email });
  await uploadFile(owner);
  // No worker runs this task, so its job stays queued.
  await server.app.get(JobsService).enqueueUserJob(database, owner.user.id, 'unregistered', {});
  const userJobs = database('graphile_worker.jobs').whereLike('key', `${owner.user.id}%`);

  await owner.delete('/me');
  assert.deepEqual([await userJobs, await database('sign_in_codes')], [[], []]);
  assert.deepEqual(await database('rate_limits').whereNot('key', 'like', '%PerIp:%'), []);
});

test("deleting a reviewer's account keeps the applications that they decided", async () => {
  const [owner, reviewer] = [await server.createUser(), await server.createReviewer()];
  const application = await rejectApplication(reviewer, await submitApplication(owner));
  await reviewer.delete('/me');
  assert.deepEqual(await owner.getBody(`/applications/${application.id}`), {
    ...application,
    reviewerId: null,
  });
});

test('an upload that outlives its account removes its objects', async (testContext) => {
  const owner = await server.createUser();
  const { putFile } = server.fileStore;
  const { mock } = testContext.mock.method(server.fileStore, 'putFile', async (key, bytes) => {
    await owner.delete('/me');
    await putFile(key, bytes);
  });
  assertError(await owner.uploadFile({ kind: 'license', bytes: JPEG_BYTES }), 404, 'not_found');
  await environment.drainJobs();
  assert.deepEqual(await environment.findStoredPaths(mock.calls[0].arguments[0]), []);
});

test('the database holds no personal value in clear', async () => {
  const account = await createPopulatedAccount();
  const dump = await dumpDatabase(database);
  assert.ok(dump.includes(account.application.reference));
  assert.deepEqual(findValuesIn(dump, listPersonalValues(account)), []);
});

test("a profile copied into another user's row is not decrypted", async () => {
  const [source, target] = [await server.createUser(), await server.createUser()];
  const sourceProfile = await database('users')
    .where({ id: source.user.id })
    .first('encryptedProfile');
  await database('users').where({ id: target.user.id }).update(sourceProfile);
  assertError(await target.get('/me'), 500, 'internal_error');
});

test('the log holds no personal value, even from errors that quote one', async (testContext) => {
  const account = await createPopulatedAccount();
  const { owner, reviewer, photo, vehicle } = account;
  const { nationalId } = buildProfile();
  const { url } = await owner.getBody(`/media/${photo.id}/link`);
  await owner.get(url);
  await owner.get(`/unknown/${nationalId}`);
  await reviewer.get(`/review/applications?q=${nationalId}`);
  await owner.post('/support', Buffer.from(`x${nationalId}`), {
    'Content-Type': 'application/json',
  });
  testContext.mock.method(server.app.get(UsersService), 'getUser', () =>
    database.raw('select ?::uuid', [nationalId]),
  );
  assertError(await owner.get('/me'), 500, 'internal_error');

  const log = server.logLines.join();
  const secrets = [
    ...listPersonalValues(account),
    vehicle.vin,
    new URL(url).searchParams.get('signature'),
  ];
  assert.match(log, /"code":"22P02"/);
  assert.deepEqual(findValuesIn(log, secrets), []);
});

test('the sweep deletes only uploads that are old and unattached', async () => {
  const { owner, vehicle, mediaIds } = await createPopulatedAccount();
  const registration = await uploadFile(owner, { kind: 'registration', vehicleId: vehicle.id });
  await uploadFile(owner);
  server.advanceClock(ABANDONED_UPLOAD_AGE_MS + 1000);
  const recentFile = await uploadFile(owner);

  await deleteExpiredRecords();
  const remainingIds = await database('media_files').where({ ownerId: owner.user.id }).pluck('id');
  assert.deepEqual(remainingIds.sort(), [...mediaIds, registration.id, recentFile.id].sort());
});

test('the sweep deletes expired sessions, codes and counts', async () => {
  const { user } = await server.createUser();
  await server.anonymous.post('/auth/email-code', { email: user.email });
  await database('rate_limits').update({ expire: 1 });
  server.advanceClock(2 * SESSION_LIFETIME_MS);
  const activeClient = await server.createUser();

  await deleteExpiredRecords();
  assert.deepEqual(await database('sessions').pluck('userId'), [activeClient.user.id]);
  assert.deepEqual([await database('sign_in_codes'), await database('rate_limits')], [[], []]);
});
