export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';

const SIGNATURE_BYTES = 64;
const FILE_TYPES = [
  { mimeType: JPEG_MIME_TYPE, extension: 'jpg', signature: /^\xff\xd8\xff/ },
  { mimeType: 'image/png', extension: 'png', signature: /^\x89PNG\r\n/ },
  // Some web portals emit a byte order mark or blank lines before the PDF header.
  { mimeType: PDF_MIME_TYPE, extension: 'pdf', signature: /^(\xef\xbb\xbf)?\s*%PDF-/ },
];

export function detectMimeType(bytes) {
  const header = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  return FILE_TYPES.find(({ signature }) => signature.test(header))?.mimeType;
}

export function getFileName({ id, kind, mimeType }) {
  return `${kind}-${id}.${FILE_TYPES.find((type) => type.mimeType === mimeType).extension}`;
}
