import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit/object';
import {
  assertError,
  assertFieldError,
  collectIds,
  countStatuses,
  runInParallel,
} from './support/api-client.js';
import { buildVehicle, JPEG_BYTES } from './support/builders.js';
import {
  createVehicle,
  issuePolicy,
  rejectApplication,
  submitApplication,
  uploadDocuments,
  uploadFile,
  uploadPhoto,
} from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const server = await setUpServer();
const { environment } = server;
const owner = await server.createUser();
const reviewer = await server.createReviewer();

async function createRegisteredVehicle() {
  const { id } = await uploadFile(owner, { kind: 'registration' });
  return createVehicle(owner, { registrationMediaId: id, registrationExpiryDate: '2029-02-24' });
}

test('a vehicle is stored with the fields that were sent', async () => {
  const input = buildVehicle({ model: 'A "B" \\ ?' });
  const stored = await owner.getBody(`/vehicles/${(await createVehicle(owner, input)).id}`);
  assert.deepEqual(pick(stored, Object.keys(input)), input);
});

test('a list item has the shape of the detail', async () => {
  const client = await server.createUser();
  const { vehicleId } = await issuePolicy(client, reviewer);
  await uploadPhoto(client, vehicleId);
  assert.deepEqual(await client.getBody('/vehicles'), {
    items: [await client.getBody(`/vehicles/${vehicleId}`)],
    nextCursor: null,
  });
});

test('pages list every vehicle once, newest first', async () => {
  const client = await server.createUser();
  const expectedIds = [];
  while (expectedIds.length < 5) {
    server.advanceClock(1000);
    expectedIds.unshift((await createVehicle(client)).id);
  }
  assert.deepEqual(await collectIds(client, '/vehicles?limit=2'), expectedIds);
});

test('a page has 20 items by default and 100 at most', async () => {
  const client = await server.createUser();
  for (let vehicleCount = 0; vehicleCount < 101; vehicleCount += 1) await createVehicle(client);
  assert.equal((await client.getBody('/vehicles')).items.length, 20);
  assert.equal((await client.getBody('/vehicles?limit=101')).items.length, 100);
});

test('pages skip no vehicle when creation times are equal', async () => {
  const client = await server.createUser();
  await runInParallel(5, () => createVehicle(client));
  await environment
    .database('vehicles')
    .where({ ownerId: client.user.id })
    .update({ createdAt: new Date() });
  assert.equal(new Set(await collectIds(client, '/vehicles?limit=2')).size, 5);
});

test('a page costs the same number of queries for 1 vehicle and for 200', async () => {
  const client = await server.createUser();
  const countListQueries = () => server.countQueries(() => client.getBody('/vehicles?limit=100'));
  await createVehicle(client);
  const singleVehicleQueryCount = await countListQueries();
  for (let vehicleCount = 1; vehicleCount < 200; vehicleCount += 1) await createVehicle(client);
  assert.deepEqual([singleVehicleQueryCount, await countListQueries()], [2, 2]);
});

test('one owner cannot add a VIN twice', async () => {
  const { vin } = await createVehicle(owner);
  assertFieldError(
    await owner.post('/vehicles', buildVehicle({ vin: vin.toLowerCase() })),
    409,
    'vin',
  );
});

test("an edit cannot take the VIN of the owner's other vehicle", async () => {
  const [{ vin }, { id }] = await runInParallel(2, () => createVehicle(owner));
  assertFieldError(await owner.put(`/vehicles/${id}`, buildVehicle({ vin })), 409, 'vin');
});

test('an edit keeps the registration that it omits', async () => {
  const { id, registration } = await createRegisteredVehicle();
  const { body } = await owner.put(`/vehicles/${id}`, buildVehicle({ colour: 'أحمر' }));
  assert.deepEqual(
    [body.colour, body.registration, body.registrationExpiryDate],
    ['أحمر', registration, '2029-02-24'],
  );
});

test('an edit may repeat the current registration', async () => {
  const { id, registration } = await createRegisteredVehicle();
  const { body } = await owner.put(
    `/vehicles/${id}`,
    buildVehicle({ registrationMediaId: registration.id }),
  );
  assert.deepEqual(body.registration, registration);
});

test('a new registration replaces the old one and clears its expiry date', async () => {
  const { id } = await createRegisteredVehicle();
  const replacement = await uploadFile(owner, { kind: 'registration', vehicleId: id });
  const vehicle = await owner.getBody(`/vehicles/${id}`);
  assert.deepEqual([vehicle.registration, vehicle.registrationExpiryDate], [replacement, null]);
});

test("a vehicle cannot take another vehicle's registration", async () => {
  const { registration } = await createRegisteredVehicle();
  assertFieldError(
    await owner.post('/vehicles', buildVehicle({ registrationMediaId: registration.id })),
    409,
    'registrationMediaId',
  );
});

test('the cover is the chosen photo, and the oldest once that is deleted', async () => {
  const { id } = await createVehicle(owner);
  const oldestPhoto = await uploadPhoto(owner, id);
  const chosenPhoto = await uploadPhoto(owner, id);
  const { body } = await owner.put(`/vehicles/${id}/cover-photo`, { mediaId: chosenPhoto.id });
  assert.equal(body.coverPhotoId, chosenPhoto.id);
  await owner.delete(`/media/${chosenPhoto.id}`);
  assert.equal((await owner.getBody(`/vehicles/${id}`)).coverPhotoId, oldestPhoto.id);
});

test('of 12 parallel photos eight are kept', async () => {
  const { id } = await createVehicle(owner);
  const responses = await runInParallel(12, () =>
    owner.uploadFile({ kind: 'vehicle_photo', vehicleId: id, bytes: JPEG_BYTES }),
  );
  assert.deepEqual(countStatuses(responses), { 201: 8, 422: 4 });
  assert.equal((await owner.getBody(`/vehicles/${id}`)).photos.length, 8);
});

test('deleting a vehicle removes its photos from storage', async () => {
  const { id } = await createVehicle(owner);
  const photo = await uploadPhoto(owner, id);
  assert.equal((await environment.findStoredPaths(photo.id)).length, 2);
  await owner.delete(`/vehicles/${id}`);
  await environment.drainJobs();
  assert.deepEqual(await environment.findStoredPaths(photo.id), []);
});

test('a vehicle under review cannot be deleted', async () => {
  const { id, vehicleId } = await submitApplication(owner);
  const response = await owner.delete(`/vehicles/${vehicleId}`);
  assertError(response, 422, 'vehicle_has_open_application');
  assert.deepEqual(response.body.details, { applicationId: id });
});

test('a vehicle with a policy cannot be deleted', async () => {
  const { id, vehicleId } = await issuePolicy(owner, reviewer);
  const response = await owner.delete(`/vehicles/${vehicleId}`);
  assertError(response, 422, 'vehicle_has_policy');
  assert.deepEqual(response.body.details, { policyId: id });
});

test('a rejected application is preserved after its vehicle is deleted', async () => {
  const { id: vehicleId, registration } = await createRegisteredVehicle();
  const documents = { ...(await uploadDocuments(owner)), registration: registration.id };
  const rejected = await rejectApplication(
    reviewer,
    await submitApplication(owner, { vehicleId, documents }),
  );
  assert.equal((await owner.delete(`/vehicles/${vehicleId}`)).status, 204);
  await environment.drainJobs();

  const application = await reviewer.getBody(`/applications/${rejected.id}`);
  assert.deepEqual([application.vehicleId, application.vehicle], [null, rejected.vehicle]);
  assert.equal((await owner.downloadFile(registration.id)).length, registration.sizeBytes);
});
