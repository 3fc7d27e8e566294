import { clamp } from 'es-toolkit';

/**
 * @typedef {{pixels: Uint8Array, width: number, height: number}} GreyImage
 * @typedef {{x: number, y: number, width: number, height: number, angle: number}} Region
 *   A rectangle centred on (x, y) and rotated clockwise by `angle` radians.
 */

export const WHITE = 255;

function interpolatePixel({ pixels, width, height }, x, y) {
  const clampedX = clamp(x - 0.5, 0, width - 1.001);
  const clampedY = clamp(y - 0.5, 0, height - 1.001);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const index = row * width + column;
  const weightX = clampedX - column;
  const top = pixels[index] + (pixels[index + 1] - pixels[index]) * weightX;
  const below = index + width;
  const bottom = pixels[below] + (pixels[below + 1] - pixels[below]) * weightX;
  return top + (bottom - top) * (clampedY - row);
}

function getNearestPixel({ pixels, width, height }, x, y) {
  return pixels[Math.floor(clamp(y, 0, height - 1)) * width + Math.floor(clamp(x, 0, width - 1))];
}

/** Resamples `region` of `image` to an upright image of `width` by `height` pixels. */
export function sampleRegion(image, region, { width, height }) {
  const pixels = new Uint8Array(width * height);
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  // Supersampling keeps thin strokes and dots when the region is reduced.
  const sampleCount = clamp(Math.round(region.height / height), 1, 3);
  const stepX = region.width / width / sampleCount;
  const stepY = region.height / height / sampleCount;

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let subRow = 0; subRow < sampleCount; subRow++) {
        const offsetY = (row * sampleCount + subRow + 0.5) * stepY - region.height / 2;
        for (let subColumn = 0; subColumn < sampleCount; subColumn++) {
          const offsetX = (column * sampleCount + subColumn + 0.5) * stepX - region.width / 2;
          const x = region.x + offsetX * cos - offsetY * sin;
          const y = region.y + offsetX * sin + offsetY * cos;
          sum += sampleCount > 1 ? getNearestPixel(image, x, y) : interpolatePixel(image, x, y);
        }
      }
      pixels[row * width + column] = sum / sampleCount ** 2;
    }
  }
  return { pixels, width, height };
}

/** Returns an image of the same size that is white outside `box`. */
export function copyBox(image, { left, right, top = 0, bottom = image.height }) {
  const { width, height } = image;
  const [firstColumn, endColumn] = [left, right].map((x) => clamp(Math.round(x), 0, width));
  const [firstRow, endRow] = [top, bottom].map((y) => clamp(Math.round(y), 0, height));
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let row = firstRow; row < endRow; row++) {
    const startIndex = row * width + firstColumn;
    pixels.set(image.pixels.subarray(startIndex, row * width + endColumn), startIndex);
  }
  return { pixels, width, height };
}
