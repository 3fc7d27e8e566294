import sharp from 'sharp';
import { downscaleImage } from '../common/imaging/open-image.js';

const MAX_THUMBNAIL_BYTES = 39_000;

// Gives part of the size saving of the `mozjpeg` option in a sixth of its time.
const MOZJPEG_QUANTISATION_TABLE = 3;

// Tried in order until one fits. The last one fits even if every pixel is noise.
const ENCODINGS = [
  { sidePixels: 960, quality: 62 },
  { sidePixels: 800, quality: 52 },
  { sidePixels: 640, quality: 48 },
  { sidePixels: 480, quality: 45 },
  { sidePixels: 240, quality: 40 },
];

/** Returns the largest JPEG of the sharp pipeline `image` that is within MAX_THUMBNAIL_BYTES. */
export async function createThumbnail(image) {
  const { data, info } = await downscaleImage(image, ENCODINGS[0].sidePixels)
    .raw()
    .toBuffer({ resolveWithObject: true });
  let thumbnail;
  for (const { sidePixels, quality } of ENCODINGS) {
    thumbnail = await downscaleImage(sharp(data, { raw: info }), sidePixels)
      .jpeg({ quality, quantisationTable: MOZJPEG_QUANTISATION_TABLE })
      .toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}
