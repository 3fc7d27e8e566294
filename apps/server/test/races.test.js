import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JPEG_BYTES } from './support/builders.js';
import { dumpDatabase } from './support/dump-database.js';
import {
  grantReadingConsent,
  prepareApplication,
  sendAcceptance,
  sendRejection,
  submitApplication,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const ROUND_COUNT = 6;

const server = await setUpServer();
const { environment } = server;
const reviewer = await server.createReviewer();

/** Sends the requests concurrently, rotating their order each round, and returns the statuses. */
async function raceRequests(roundIndex, requestSenders) {
  const responses = [];
  for (let offset = 0; offset < requestSenders.length; offset += 1) {
    const index = (roundIndex + offset) % requestSenders.length;
    responses[index] = requestSenders[index]();
  }
  return (await Promise.all(responses)).map(({ status }) => status).join();
}

function testRepeatedly(name, runRound) {
  test(name, async () => {
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await runRound(await server.createUser(), (requestSenders) =>
        raceRequests(roundIndex, requestSenders),
      );
    }
  });
}

testRepeatedly(
  'either a submission or the deletion of its vehicle succeeds',
  async (owner, sendConcurrently) => {
    const body = await prepareApplication(owner);
    const statuses = await sendConcurrently([
      () => owner.post('/applications', body),
      () => owner.delete(`/vehicles/${body.vehicleId}`),
    ]);
    assert.match(statuses, /^(201,422|404,204)$/);
  },
);

testRepeatedly(
  'either a submission or the deletion of its document succeeds',
  async (owner, sendConcurrently) => {
    const body = await prepareApplication(owner);
    const statuses = await sendConcurrently([
      () => owner.post('/applications', body),
      () => owner.delete(`/media/${body.documents.license}`),
    ]);
    assert.match(statuses, /^(201,422|404,204)$/);
  },
);

testRepeatedly(
  'a decision, a submission and a vehicle deletion do not deadlock',
  async (owner, sendConcurrently) => {
    const body = await prepareApplication(owner);
    const application = await submitApplication(owner, body);
    const statuses = await sendConcurrently([
      () => sendRejection(reviewer, application),
      () => owner.post('/applications', body),
      () => owner.delete(`/vehicles/${body.vehicleId}`),
    ]);
    assert.match(statuses, /^200,(201,422|409,422|409,204|404,204)$/);
  },
);

testRepeatedly(
  "two reviewers decide each other's applications while deleting their accounts",
  async (_owner, sendConcurrently) => {
    const [first, second] = [await server.createReviewer(), await server.createReviewer()];
    const [firstApplication, secondApplication] = [
      await submitApplication(first),
      await submitApplication(second),
    ];
    const statuses = await sendConcurrently([
      () => sendAcceptance(first, secondApplication),
      () => sendAcceptance(second, firstApplication),
      () => first.delete('/me'),
      () => second.delete('/me'),
    ]);
    assert.match(statuses, /^((200|401|404),){2}204,204$/);
  },
);

testRepeatedly(
  'an account deletion that races other requests leaves no row or file',
  async (owner, sendConcurrently) => {
    await grantReadingConsent(owner);
    const application = await submitApplication(owner);
    const secondBody = await prepareApplication(owner);
    const statuses = await sendConcurrently([
      () => owner.delete('/me'),
      () => owner.uploadFile({ kind: 'license', bytes: JPEG_BYTES }),
      () => owner.post(`/media/${application.documents.license.id}/extract`),
      () => owner.post('/applications', secondBody),
      () => sendAcceptance(reviewer, application),
      () => reviewer.get(`/applications/${application.id}`),
    ]);
    assert.match(statuses, /^204(,(200|201|401|404)){5}$/);

    await environment.drainJobs();
    assert.ok(!(await dumpDatabase(environment.database)).includes(owner.user.id));
    const remainingFiles = await environment.database('media_files');
    assert.equal((await environment.findStoredPaths()).length, remainingFiles.length * 2);
  },
);
