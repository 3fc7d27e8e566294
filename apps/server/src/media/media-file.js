import { pick } from 'es-toolkit/object';
import { createFieldError } from '../common/http/api-error.js';

export const MEDIA_FILE_FIELDS = [
  'id',
  'ownerId',
  'vehicleId',
  'kind',
  'storageKey',
  'mimeType',
  'sizeBytes',
  'pageCount',
  'uploadedAt',
];

export function presentMediaFile(row) {
  return pick(row, MEDIA_FILE_FIELDS);
}

/** Returns the file that the request field `path` refers to. Another user's file gives 404. */
export async function getReferencedFile(transaction, { path, id, ownerId, kind }) {
  const file = await transaction('media_files').where({ id, ownerId }).forKeyShare().first();
  if (!file) throw createFieldError(404, path, 'not_found');
  if (file.kind !== kind) throw createFieldError(400, path, 'document_kind_mismatch');
  return file;
}
