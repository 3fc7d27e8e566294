import sharp from 'sharp';

// sharp's default is 268 megapixels, which a PNG of under 1 MB can reach.
export const MAX_IMAGE_PIXELS = 64_000_000;

/**
 * Opens a JPEG or PNG as an upright, opaque, 8-bit sRGB sharp pipeline. Its output rejects if the
 * file is truncated or exceeds MAX_IMAGE_PIXELS.
 */
export function openImage(bytes) {
  // Many cameras write JPEGs that decode with warnings, so only errors fail.
  return sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error', autoOrient: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

export function downscaleImage(image, maxSidePixels) {
  return image.resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true });
}
