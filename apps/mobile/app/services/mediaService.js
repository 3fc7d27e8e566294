import { EXTRACTION_TIMEOUT_MS } from '@mizalla/rules/constants';
import { createFormPart } from './localFiles';
import { TRANSFER_TIMEOUT_MS } from './requestHelpers';
import { isTransientError, ServiceError } from './serviceError';

const UPLOAD_RETRY_DELAYS_MS = [500, 1000, 2000];
const EXTRACTION_RESPONSE_MARGIN_MS = 5000;

const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

async function postMedia(http, { kind, vehicleId, file, requestId, onProgress, isDiscarded }) {
  if (isDiscarded()) throw new ServiceError('aborted');
  const form = new FormData();
  form.append('kind', kind);
  if (vehicleId) form.append('vehicleId', vehicleId);
  form.append('file', await createFormPart(file));
  return http.post('/media', form, {
    requestId,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** Retries a transient failure three times. `requestId` keeps a retry from storing a second copy. */
export async function uploadMedia(http, upload) {
  for (const delayMs of UPLOAD_RETRY_DELAYS_MS) {
    try {
      return await postMedia(http, upload);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await waitFor(delayMs);
    }
  }
  return postMedia(http, upload);
}

/** Never rejects: a failed request is a failed extraction, after which the user types the fields. */
export function extractDocument(http, mediaId) {
  const timeout = EXTRACTION_TIMEOUT_MS + EXTRACTION_RESPONSE_MARGIN_MS;
  return http
    .post(`/media/${mediaId}/extract`, {}, { timeout })
    .catch(() => ({ status: 'failed', error: 'interrupted', fields: {} }));
}

export const fetchMediaLink = (http, { mediaId, size, page }) =>
  http.get(`/media/${encodeURIComponent(mediaId)}/link`, { params: { size, page } });
export const deleteMedia = (http, mediaId) => http.delete(`/media/${mediaId}`);
