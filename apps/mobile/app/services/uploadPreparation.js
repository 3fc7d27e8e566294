import { MAX_FILE_BYTES } from '@mizalla/rules/constants';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { logHandledError } from './diagnostics';
import { detectMimeType, isJpegComplete } from './fileFormats';
import { deletePickedFile, readFileBytes } from './localFiles';
import { ServiceError } from './serviceError';

// A 48-megapixel photo can exceed the upload limit until it is resized.
const MAX_SOURCE_PHOTO_BYTES = 4 * MAX_FILE_BYTES;
const RESIZE_THRESHOLD_BYTES = 1024 * 1024;
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.85;

let lastPreparation = Promise.resolve();

async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

function findFileError(bytes, mimeType, kind) {
  const isResizable = mimeType === 'image/jpeg' || mimeType === 'image/heic';
  if (bytes.length === 0) return 'file_empty';
  if (bytes.length > MAX_FILE_BYTES && !isResizable) return 'file_too_large';
  if (kind === 'vehicle_photo' && !mimeType?.startsWith('image/')) return 'photo_type_unsupported';
  if (!mimeType) return 'file_type_unsupported';
  if (mimeType === 'image/jpeg' && !isJpegComplete(bytes)) return 'file_corrupt';
  return null;
}

async function prepareFile({ uri, sizeBytes }, kind) {
  if (sizeBytes > MAX_SOURCE_PHOTO_BYTES) throw new ServiceError('file_too_large');
  const bytes = await readFileBytes(uri);

  const mimeType = detectMimeType(bytes);
  const errorCode = findFileError(bytes, mimeType, kind);
  if (errorCode) throw new ServiceError(errorCode);

  const isLargeJpeg = mimeType === 'image/jpeg' && bytes.length > RESIZE_THRESHOLD_BYTES;
  if (!isLargeJpeg && mimeType !== 'image/heic') return { uri, mimeType };

  const convertedUri = await convertToJpeg(uri).catch((error) => {
    logHandledError('Image conversion', error);
    throw new ServiceError(isLargeJpeg ? 'conversion_failed' : 'heic_unsupported');
  });
  deletePickedFile(uri);
  return { uri: convertedUri, mimeType: 'image/jpeg' };
}

/** Validates a picked file, resizes a large photo and converts HEIC. Resolves to `{uri, mimeType}`. */
export function prepareUpload(pickedFile, kind) {
  // One at a time: eight decoded photos at once would exhaust a low-end phone's memory.
  const preparation = lastPreparation.then(() => prepareFile(pickedFile, kind));
  lastPreparation = Promise.allSettled([preparation]);
  return preparation;
}
