// Changes to a vehicle's files. Each one runs in a transaction that holds the owner's lock.
import { createFieldError } from '../common/http/api-error.js';
import { getReferencedFile } from './media-file.js';

// A draft may still refer to the detached file, so it is left for the sweep of abandoned uploads.
async function detachRegistration(transaction, vehicleId) {
  await transaction('media_files')
    .where({ vehicleId, kind: 'registration' })
    .update({ vehicleId: null });
}

/** Detaches the registration and clears the expiry date that described it. */
export async function clearRegistration(transaction, vehicleId) {
  await detachRegistration(transaction, vehicleId);
  await transaction('vehicles').where({ id: vehicleId }).update({ registrationExpiryDate: null });
}

/** A null `mediaId` leaves the vehicle with no registration. */
export async function setRegistration(transaction, { ownerId, vehicleId, mediaId }) {
  await detachRegistration(transaction, vehicleId);
  if (mediaId === null) return;

  const path = 'registrationMediaId';
  const file = await getReferencedFile(transaction, {
    path,
    id: mediaId,
    ownerId,
    kind: 'registration',
  });
  if (file.vehicleId) throw createFieldError(409, path, 'registration_in_use');
  await transaction('media_files').where({ id: mediaId }).update({ vehicleId });
}

export async function setCoverPhoto(transaction, { ownerId, vehicleId, mediaId }) {
  const photos = transaction('media_files').where({ ownerId, vehicleId, kind: 'vehicle_photo' });
  const photo = await photos.clone().where({ id: mediaId }).first('id');
  if (!photo) throw createFieldError(404, 'mediaId', 'not_found');
  await photos.update({ isCoverPhoto: transaction.raw('id = ?', [mediaId]) });
}

/** Files that an application holds are kept. */
export async function deleteVehicleFiles(transaction, vehicleId) {
  await transaction('media_files').where({ vehicleId, isSubmitted: false }).delete();
}
