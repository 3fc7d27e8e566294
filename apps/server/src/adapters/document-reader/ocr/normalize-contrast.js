import { clamp, range } from 'es-toolkit';

export const WHITE = 255;

const INK_QUANTILE = 0.03;
const PAPER_QUANTILE = 0.7;
// Background patterns lighter than this fraction of the ink's contrast become white.
const NOISE_FLOOR = 0.08;

function getSortedPixels({ pixels, width }, { left, right, top, bottom }) {
  const rowLength = right - left;
  const selection = new Uint8Array(rowLength * (bottom - top));
  for (let row = top; row < bottom; row++) {
    selection.set(
      pixels.subarray(row * width + left, row * width + right),
      (row - top) * rowLength,
    );
  }
  return selection.sort();
}

function getQuantile(sortedValues, quantile) {
  return sortedValues[Math.floor(quantile * sortedValues.length)];
}

function isLightOnDark(image, textBox) {
  const sortedPixels = getSortedPixels(image, textBox);
  const [darkest, median, lightest] = [INK_QUANTILE, 0.5, 1 - INK_QUANTILE].map((quantile) =>
    getQuantile(sortedPixels, quantile),
  );
  return lightest - median > 2 * (median - darkest);
}

/** Divides each column by the paper's brightness near it, which removes shadows. */
function flattenLighting(image, { top, bottom }) {
  const step = Math.ceil((bottom - top) / 2);
  const paperLevels = range(0, image.width + step, step).map((x) => {
    const box = {
      left: Math.max(x - step, 0),
      right: Math.min(x + step, image.width),
      top,
      bottom,
    };
    return getQuantile(getSortedPixels(image, box), PAPER_QUANTILE);
  });
  const gains = range(image.width).map((x) => {
    const [before, after] = paperLevels.slice(Math.floor(x / step));
    return WHITE / (before + ((after - before) * (x % step)) / step);
  });
  const pixels = image.pixels.map((pixel, index) =>
    Math.min(pixel * gains[index % image.width], WHITE),
  );
  return { ...image, pixels };
}

/** Returns `image` as black text on white, with the levels measured inside `textBox`. */
export function normalizeContrast(image, textBox) {
  const darkOnLight = isLightOnDark(image, textBox)
    ? { ...image, pixels: image.pixels.map((pixel) => WHITE - pixel) }
    : image;
  const flatImage = flattenLighting(darkOnLight, textBox);
  const ink = getQuantile(getSortedPixels(flatImage, textBox), INK_QUANTILE);
  const gain = WHITE / ((WHITE - ink) * (1 - NOISE_FLOOR));
  return {
    ...image,
    pixels: flatImage.pixels.map((pixel) => clamp((pixel - ink) * gain, 0, WHITE)),
  };
}
