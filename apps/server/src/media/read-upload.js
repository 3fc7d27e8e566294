import { MAX_FILE_BYTES } from '@mizalla/rules/constants';
import { mediaUploadSchema } from '@mizalla/rules/schemas';
import { ApiError, createFieldError } from '../common/http/api-error.js';
import { parseTextFields } from '../common/http/parse-input.js';

const MAX_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024;

// The parser would truncate a file at `fileSize` and read on, so readFilePart stops before that.
const MULTIPART_LIMITS = { fileSize: MAX_REQUEST_BYTES, files: 1, fields: 10, fieldSize: 200 };

async function readFilePart(stream) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) throw createFieldError(413, 'file', 'file_too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readParts(request) {
  const entries = [];
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      entries.push([
        part.fieldname,
        part.type === 'file' ? await readFilePart(part.file) : part.value,
      ]);
    }
  } catch (error) {
    // Discard the rest, because many clients read the response only after sending the whole body.
    request.raw.unpipe().resume();
    throw error instanceof ApiError ? error : new ApiError(400, 'invalid_input');
  }
  return Object.fromEntries(entries);
}

/** Returns `{kind, vehicleId, bytes}`. The client's file name and content type are ignored. */
export async function readUpload(request) {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw createFieldError(413, 'file', 'file_too_large');
  }
  const { file, ...fields } = await readParts(request);
  if (!Buffer.isBuffer(file)) throw createFieldError(400, 'file', 'file_required');
  return { ...parseTextFields(mediaUploadSchema, fields), bytes: file };
}
