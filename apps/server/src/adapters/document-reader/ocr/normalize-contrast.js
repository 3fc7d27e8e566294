import { clamp, range } from 'es-toolkit';
import { WHITE } from './grey-image.js';

const INK_QUANTILE = 0.03;
const PAPER_QUANTILE = 0.7;
// Text covers less of an image than this, so the quantile falls on the background's pattern.
const PATTERN_QUANTILE = 0.25;
const WHITE_POINT_RANGE = [0.55, 0.92];

function getQuantile({ pixels, width }, { left, right, top, bottom }, quantile) {
  const histogram = new Uint32Array(WHITE + 1);
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) histogram[pixels[row * width + column]]++;
  }
  let remainingCount = quantile * (right - left) * (bottom - top);
  return histogram.findIndex((count) => (remainingCount -= count) < 0);
}

function isLightOnDark(image, textBox) {
  const [darkest, median, lightest] = [INK_QUANTILE, 0.5, 1 - INK_QUANTILE].map((quantile) =>
    getQuantile(image, textBox, quantile),
  );
  return lightest - median > 1.25 * (median - darkest);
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
    return getQuantile(image, box, PAPER_QUANTILE);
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
  const ink = getQuantile(flatImage, textBox, INK_QUANTILE);
  const wholeImage = { left: 0, right: image.width, top: 0, bottom: image.height };
  const pattern = getQuantile(flatImage, wholeImage, PATTERN_QUANTILE);
  const whitePoint = clamp((pattern - ink) / (WHITE - ink), ...WHITE_POINT_RANGE);
  const gain = WHITE / ((WHITE - ink) * whitePoint);
  return {
    ...image,
    pixels: flatImage.pixels.map((pixel) => clamp((pixel - ink) * gain, 0, WHITE)),
  };
}
