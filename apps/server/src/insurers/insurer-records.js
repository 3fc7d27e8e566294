// Insurers are written only by admin commands.
import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from '../common/imaging/open-image.js';

const LOGO_SIDE_PIXELS = 256;

/** Returns a square PNG, small enough to keep in the insurer's row. */
export function prepareLogo(imageBytes) {
  return sharp(imageBytes, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true })
    .resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, { fit: 'contain', background: 'transparent' })
    .png()
    .toBuffer();
}

export async function createInsurer(database, columns) {
  const [{ id }] = await database('insurers').insert(columns, 'id');
  return id;
}
