import { difference, medianBy, range } from 'es-toolkit';
import { containsPoint, getRegionPoint } from './geometry.js';
import {
  findGlyphs,
  getInkBounds,
  INK_THRESHOLD,
  LINE_HEIGHT,
  selectLineGlyphs,
  splitAtWideGaps,
} from './glyphs.js';
import { copyBox, sampleRegion, WHITE } from './grey-image.js';
import { normalizeContrast } from './normalize-contrast.js';

/**
 * @typedef {object} LineCrop
 * @property {GreyImage} image One line, black on white, with its neighbours erased.
 * @property {Region} ink The bounds of the text in `image`.
 * @property {{x: number, y: number}} centre The centre of `ink` in page coordinates.
 * @property {number} scale Pixels of `image` per page unit.
 */

const SEARCH_MARGIN_X = 2 * LINE_HEIGHT;
const SEARCH_HEIGHT = 2 * LINE_HEIGHT;
const ANTI_ALIASING_PIXELS = 3;
// The detector underestimates the height of Arabic words that have no tall letters.
const MIN_HEIGHT_TO_MEDIAN = 0.9;

/** Whitens everything outside `ink`, and `foreignGlyphs` with their anti-aliased edges. */
function eraseSurroundings(image, ink, foreignGlyphs) {
  const { pixels } = copyBox(image, {
    left: ink.x - ink.width / 2 - ANTI_ALIASING_PIXELS,
    right: ink.x + ink.width / 2 + ANTI_ALIASING_PIXELS,
    top: ink.y - ink.height / 2 - ANTI_ALIASING_PIXELS,
    bottom: ink.y + ink.height / 2 + ANTI_ALIASING_PIXELS,
  });
  const edgeOffsets = range(-ANTI_ALIASING_PIXELS, ANTI_ALIASING_PIXELS + 1).flatMap((step) => [
    step,
    step * image.width,
  ]);
  for (const { indexes } of foreignGlyphs) {
    for (const index of indexes) {
      pixels[index] = WHITE;
      for (const offset of edgeOffsets) {
        if (pixels[index + offset] >= INK_THRESHOLD) pixels[index + offset] = WHITE;
      }
    }
  }
  return { ...image, pixels };
}

function cropLine(page, { region, centre }, { minHeight, otherRegions }) {
  const scale = LINE_HEIGHT / Math.max(region.height, minHeight);
  const size = {
    width: Math.ceil(region.width * scale) + 2 * SEARCH_MARGIN_X,
    height: SEARCH_HEIGHT,
  };
  const searchRegion = { ...region, width: size.width / scale, height: size.height / scale };
  const image = normalizeContrast(sampleRegion(page, searchRegion, size), {
    left: SEARCH_MARGIN_X,
    right: size.width - SEARCH_MARGIN_X,
    top: 0.15 * SEARCH_HEIGHT,
    bottom: 0.85 * SEARCH_HEIGHT,
  });

  const getOffset = ({ x, y }) => ({
    x: (x - size.width / 2) / scale,
    y: (y - size.height / 2) / scale,
  });
  const isInside = (glyph, area) => containsPoint(area, getRegionPoint(region, getOffset(glyph)));
  const glyphs = findGlyphs(image).map((glyph) => ({
    ...glyph,
    isDetected: isInside(glyph, region),
    isInOtherLine: otherRegions.some((other) => isInside(glyph, other)),
  }));

  return splitAtWideGaps(selectLineGlyphs(glyphs)).map((segmentGlyphs) => {
    const ink = getInkBounds(segmentGlyphs);
    const offset = getOffset(ink);
    return {
      image: eraseSurroundings(image, ink, difference(glyphs, segmentGlyphs)),
      ink,
      centre: { x: centre.x + offset.x, y: centre.y + offset.y },
      scale,
    };
  });
}

/** Cuts the detected lines out of `page` along their ink, as LineCrops. */
export function cropLines(page, lines) {
  const regions = lines.map(({ region }) => region);
  const minHeight = MIN_HEIGHT_TO_MEDIAN * medianBy(regions, ({ height }) => height);
  return lines.flatMap((line) => {
    const otherRegions = regions.filter((region) => region !== line.region);
    return cropLine(page, line, { minHeight, otherRegions });
  });
}

/** Rotates a LineCrop, and its position on the page, by 180 degrees. */
export function flipCrop({ image, ink, centre, scale }) {
  return {
    image: { ...image, pixels: image.pixels.toReversed() },
    ink: { ...ink, x: image.width - ink.x, y: image.height - ink.y },
    centre: { x: -centre.x, y: -centre.y },
    scale,
  };
}
