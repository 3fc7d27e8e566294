import { minBy, range } from 'es-toolkit';
import { copyBox, sampleRegion, WHITE } from './grey-image.js';

const RENDER_HEIGHT = 48;

/** @typedef {{left: number, right: number}} Span Columns of a LineCrop's image. */

export function getInkSpan({ ink }) {
  return { left: ink.x - ink.width / 2, right: ink.x + ink.width / 2 };
}

/** Returns the emptiest column near `x`, so that a cut there splits no character. */
export function findGapNear({ image, ink }, x) {
  const radius = Math.round(ink.height / 3);
  const getInkAmount = (column) => {
    let amount = 0;
    for (let index = column; index < image.pixels.length; index += image.width) {
      amount += 3 * WHITE - image.pixels[index - 2] - image.pixels[index] - image.pixels[index + 2];
    }
    return amount;
  };
  const columns = range(Math.round(x) - radius, Math.round(x) + radius + 1);
  return minBy(columns, (column) => getInkAmount(column) + Math.abs(column - x));
}

/**
 * Draws `span` of a LineCrop for a recogniser. Margins are fractions of the ink's height and
 * `stretch` scales the width. `locateWords` converts the result's `startX` and `endX` to a Span.
 */
export function renderLine(crop, span, { marginX, marginY, stretch = 1 }) {
  const region = {
    ...crop.ink,
    x: (span.left + span.right) / 2,
    width: span.right - span.left + 2 * marginX * crop.ink.height,
    height: crop.ink.height * (1 + 2 * marginY),
  };
  const width = Math.ceil((RENDER_HEIGHT * stretch * region.width) / region.height);
  const convertX = (x) => region.x + (x / width - 0.5) * region.width;
  return {
    image: sampleRegion(
      copyBox(crop.image, { left: span.left - 2, right: span.right + 2 }),
      region,
      {
        width,
        height: RENDER_HEIGHT,
      },
    ),
    locateWords: (words) =>
      words.map(({ startX, endX, ...word }) => ({
        ...word,
        left: convertX(startX),
        right: convertX(endX),
      })),
  };
}
