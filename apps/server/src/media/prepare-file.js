import pLimit from 'p-limit';
import { createFieldError } from '../common/http/api-error.js';
import { downscaleImage, openImage } from '../common/imaging/open-image.js';
import { renderPdfPage } from '../common/imaging/pdf-renderer.js';
import { createThumbnail } from './create-thumbnail.js';
import { detectMimeType, JPEG_MIME_TYPE, PDF_MIME_TYPE } from './file-types.js';

const PHOTO_ENCODING = { sidePixels: 2560, jpegOptions: { quality: 85 } };
const DOCUMENT_ENCODING = {
  sidePixels: 3200,
  jpegOptions: { quality: 92, chromaSubsampling: '4:4:4' },
};
const PDF_THUMBNAIL_SIDE_PIXELS = 960;

// sharp shares libuv's four threads with file access and DNS, so it may occupy only half of them.
const limitConcurrency = pLimit(2);

/** Re-encoding applies the EXIF orientation and drops all metadata, including the location. */
async function prepareImage(uploadedBytes, mimeType, { sidePixels, jpegOptions }) {
  const image = downscaleImage(openImage(uploadedBytes), sidePixels);
  const encoder =
    mimeType === JPEG_MIME_TYPE ? image.jpeg(jpegOptions) : image.png({ adaptiveFiltering: true });
  const bytes = await encoder.toBuffer().catch((error) => {
    // sharp's errors have no code.
    throw error.message.includes('pixel limit')
      ? createFieldError(413, 'file', 'image_too_many_pixels')
      : createFieldError(400, 'file', 'file_corrupt');
  });
  return { bytes, thumbnail: await createThumbnail(openImage(bytes)), pageCount: 1 };
}

/** An unrenderable PDF is kept: only its extraction and previews fail. */
async function preparePdf(bytes) {
  const page = await renderPdfPage(bytes, { longSidePixels: PDF_THUMBNAIL_SIDE_PIXELS }).catch(
    () => null,
  );
  if (!page) return { bytes, thumbnail: null, pageCount: null };
  return { bytes, thumbnail: await createThumbnail(page.image), pageCount: page.pageCount };
}

/** Validates an upload and returns what to store: `{mimeType, bytes, thumbnail, pageCount}`. */
export async function prepareFile({ kind, bytes }) {
  if (bytes.length === 0) throw createFieldError(400, 'file', 'file_empty');

  // Checked before decoding, because sharp also opens SVG and other formats.
  const mimeType = detectMimeType(bytes);
  const isPhoto = kind === 'vehicle_photo';
  if (!mimeType || (isPhoto && mimeType === PDF_MIME_TYPE)) {
    throw createFieldError(
      415,
      'file',
      isPhoto ? 'photo_type_unsupported' : 'file_type_unsupported',
    );
  }

  if (mimeType === PDF_MIME_TYPE) return { mimeType, ...(await preparePdf(bytes)) };
  const encoding = isPhoto ? PHOTO_ENCODING : DOCUMENT_ENCODING;
  return { mimeType, ...(await limitConcurrency(() => prepareImage(bytes, mimeType, encoding))) };
}
