// Steps through the API that must succeed. Each returns the response body.
import assert from 'node:assert/strict';
import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { assertSuccess } from './api-client.js';
import { APPLICANT_DATA, buildPolicyTerms, buildVehicle, JPEG_BYTES, TODAY } from './builders.js';

export const REJECTION_REASON = 'صورة الرخصة غير واضحة.';

export async function createVehicle(owner, overrides) {
  return assertSuccess(await owner.post('/vehicles', buildVehicle(overrides)));
}

export async function uploadFile(owner, overrides) {
  return assertSuccess(
    await owner.uploadFile({ kind: 'license', bytes: JPEG_BYTES, ...overrides }),
  );
}

export function uploadPhoto(owner, vehicleId) {
  return uploadFile(owner, { kind: 'vehicle_photo', vehicleId });
}

export async function uploadDocuments(owner) {
  const files = await Promise.all(DOCUMENT_KINDS.map((kind) => uploadFile(owner, { kind })));
  return Object.fromEntries(files.map(({ kind, id }) => [kind, id]));
}

/** Returns a body for POST /applications, creating the vehicle and documents unless given. */
export async function prepareApplication(owner, overrides = {}) {
  return {
    vehicleId: overrides.vehicleId ?? (await createVehicle(owner)).id,
    documents: overrides.documents ?? (await uploadDocuments(owner)),
    type: 'third_party',
    requestedStart: TODAY,
    applicantData: APPLICANT_DATA,
    consent: true,
    ...overrides,
  };
}

export async function submitApplication(owner, overrides) {
  return assertSuccess(
    await owner.post('/applications', await prepareApplication(owner, overrides)),
  );
}

/** Returns the whole response, which may be an error. */
export function sendAcceptance(reviewer, application, overrides) {
  const terms = buildPolicyTerms({ insurerId: reviewer.insurerId, ...overrides });
  return reviewer.post(`/applications/${application.id}/accept`, terms);
}

/** Returns the whole response, which may be an error. */
export function sendRejection(reviewer, application, reason = REJECTION_REASON) {
  return reviewer.post(`/applications/${application.id}/reject`, { reason });
}

export async function acceptApplication(reviewer, application, overrides) {
  return assertSuccess(await sendAcceptance(reviewer, application, overrides));
}

export async function rejectApplication(reviewer, application, reason) {
  return assertSuccess(await sendRejection(reviewer, application, reason));
}

export async function issuePolicy(owner, reviewer, { terms, ...applicationOverrides } = {}) {
  const { policyId } = await acceptApplication(
    reviewer,
    await submitApplication(owner, applicationOverrides),
    terms,
  );
  return owner.getBody(`/policies/${policyId}`);
}

export async function grantReadingConsent(owner) {
  return assertSuccess(await owner.put('/me/reading-consent', { granted: true }));
}

export async function extractFields(owner, mediaId) {
  const extraction = assertSuccess(await owner.post(`/media/${mediaId}/extract`));
  assert.equal(extraction.error, null);
  return extraction;
}

/** Gives `owner` a row in every table that holds a user's data. */
export async function populateAccount(owner, reviewer) {
  const vehicle = await createVehicle(owner);
  const photo = await uploadPhoto(owner, vehicle.id);
  const documents = await uploadDocuments(owner);
  await grantReadingConsent(owner);
  await extractFields(owner, documents.license);
  assertSuccess(await owner.put('/me/push-token', { token: owner.user.id, platform: 'ios' }));

  const body = { vehicleId: vehicle.id, documents };
  const application = await rejectApplication(reviewer, await submitApplication(owner, body));
  await reviewer.getBody(`/applications/${application.id}`);
  const policy = await issuePolicy(owner, reviewer, body);
  const ticket = assertSuccess(
    await owner.post('/support', { subject: 'استفسار خاص', message: 'متى يصدر القرار؟' }),
  );
  return {
    vehicle,
    photo,
    documents,
    application,
    policy,
    ticket,
    mediaIds: [photo.id, ...Object.values(documents)],
  };
}
