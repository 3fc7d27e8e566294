const SIGNATURES = [
  { mimeType: 'image/jpeg', pattern: /^\xff\xd8\xff/ },
  { mimeType: 'image/png', pattern: /^\x89PNG/ },
  { mimeType: 'application/pdf', pattern: /^%PDF-/ },
  { mimeType: 'image/heic', pattern: /^[^]{4}ftyp(hei|hev|mif|msf)/ },
];

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

/** Detects the type from the content, because a picked file's name and type may be missing or wrong. */
export function detectMimeType(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(({ pattern }) => pattern.test(header))?.mimeType ?? null;
}

/** Decoders pad a truncated JPEG with grey, so re-encoding one would hide the damage from the server. */
export function isJpegComplete(bytes) {
  // Header segments are skipped, because an embedded thumbnail has an end marker of its own.
  let offset = 2;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    offset += 2 + (bytes[offset + 2] << 8) + (bytes[offset + 3] ?? 0);
  }
  do {
    offset = bytes.indexOf(JPEG_END_OF_IMAGE, offset + 1);
  } while (offset !== -1 && bytes[offset - 1] !== JPEG_MARKER_PREFIX);
  return offset !== -1;
}
