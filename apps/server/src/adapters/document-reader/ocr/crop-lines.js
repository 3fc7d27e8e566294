import { difference, meanBy, medianBy, partition, range } from 'es-toolkit';
import { findComponents, getPixelCentre } from './connected-components.js';
import { containsPoint, getBoundingRegion, getCorners, getRegionPoint } from './geometry.js';
import { sampleRegion } from './grey-image.js';
import { normalizeContrast, WHITE } from './normalize-contrast.js';

/**
 * @typedef {object} LineCrop
 * @property {GreyImage} image One line, black on white, with its neighbours erased.
 * @property {Region} ink The bounds of the text in `image`.
 * @property {{x: number, y: number}} centre The centre of `ink` in page coordinates.
 * @property {number} scale Pixels of `image` per page unit.
 */

// Lengths are in pixels of the working image, where a detected line is LINE_HEIGHT high.
const LINE_HEIGHT = 40;
const SEARCH_MARGIN_X = 80;
const SEARCH_MARGIN_Y = 20;
const MAX_LETTER_OFFSET = 22;
// Marks are the dots and hamzas above and below letters.
const MAX_MARK_OFFSET = 33;
const MAX_MARK_HEIGHT = 13;
// Anything taller is a border or the card's edge.
const MAX_GLYPH_HEIGHT = 72;
const MIN_INK_HEIGHT = 8;
const EDGE_WIDTH = 3;
const MAX_GLYPH_GAP = 16;
const MIN_GLYPH_PIXELS = 4;
const INK_THRESHOLD = 170;
// The detector underestimates the height of Arabic words that have no tall letters.
const MIN_HEIGHT_TO_MEDIAN = 0.9;

function findGlyphs({ pixels, width }) {
  const mask = pixels.map((pixel) => pixel < INK_THRESHOLD);
  return findComponents(mask, width)
    .filter((indexes) => indexes.length >= MIN_GLYPH_PIXELS)
    .map((indexes) => {
      const points = indexes.map((index) => getPixelCentre(index, width));
      return { ...getBoundingRegion(points, 0), massY: meanBy(points, ({ y }) => y), indexes };
    });
}

function getHorizontalGap(first, second) {
  return Math.abs(first.x - second.x) - (first.width + second.width) / 2;
}

/** Extends `glyphs` along the row, since the detector often stops short of a word's last letters. */
function addAdjacentGlyphs(glyphs, candidates) {
  const [adjacent, distant] = partition(candidates, (candidate) =>
    glyphs.some((glyph) => getHorizontalGap(glyph, candidate) < MAX_GLYPH_GAP),
  );
  return adjacent.length === 0 ? glyphs : addAdjacentGlyphs([...glyphs, ...adjacent], distant);
}

/** Whitens everything outside `ink`, and `foreignGlyphs` with their anti-aliased edges. */
function eraseSurroundings(image, ink, foreignGlyphs) {
  const { width } = image;
  const pixels = image.pixels.map((pixel, index) => {
    const { x, y } = getPixelCentre(index, width);
    const distance = Math.max(
      Math.abs(x - ink.x) - ink.width / 2,
      Math.abs(y - ink.y) - ink.height / 2,
    );
    return distance > EDGE_WIDTH ? WHITE : pixel;
  });
  const edgeOffsets = range(-EDGE_WIDTH, EDGE_WIDTH + 1).flatMap((step) => [step, step * width]);
  for (const index of foreignGlyphs.flatMap(({ indexes }) => indexes)) {
    pixels[index] = WHITE;
    for (const offset of edgeOffsets) {
      if (pixels[index + offset] >= INK_THRESHOLD) pixels[index + offset] = WHITE;
    }
  }
  return { ...image, pixels };
}

function cropLine(page, { region, centre }, { minHeight, otherRegions }) {
  const scale = LINE_HEIGHT / Math.max(region.height, minHeight);
  const width = Math.ceil(region.width * scale) + 2 * SEARCH_MARGIN_X;
  const height = LINE_HEIGHT + 2 * SEARCH_MARGIN_Y;
  const searchRegion = { ...region, width: width / scale, height: height / scale };
  const image = normalizeContrast(sampleRegion(page, searchRegion, { width, height }), {
    left: SEARCH_MARGIN_X,
    right: width - SEARCH_MARGIN_X,
    top: SEARCH_MARGIN_Y - 8,
    bottom: height - SEARCH_MARGIN_Y + 8,
  });
  const getOffset = ({ x, y }) => ({ x: (x - width / 2) / scale, y: (y - height / 2) / scale });
  const isInside = (glyph, area) => containsPoint(area, getRegionPoint(region, getOffset(glyph)));

  const isUnclaimed = (glyph) => !otherRegions.some((other) => isInside(glyph, other));
  const isNearCentre = (glyph, maxOffset) => Math.abs(glyph.massY - height / 2) < maxOffset;

  const allGlyphs = findGlyphs(image);
  const [inside, outside] = partition(allGlyphs, (glyph) => isInside(glyph, region));
  const letters = addAdjacentGlyphs(
    inside.filter((glyph) => glyph.height < MAX_GLYPH_HEIGHT),
    outside.filter(
      (glyph) =>
        glyph.height < 1.3 * LINE_HEIGHT &&
        isNearCentre(glyph, MAX_LETTER_OFFSET) &&
        isUnclaimed(glyph),
    ),
  );
  const marks = outside.filter(
    (glyph) =>
      glyph.height < MAX_MARK_HEIGHT &&
      isNearCentre(glyph, isUnclaimed(glyph) ? MAX_MARK_OFFSET : MAX_LETTER_OFFSET) &&
      letters.some((letter) => getHorizontalGap(letter, glyph) < 0),
  );
  const glyphs = [...letters, ...marks];

  const ink = getBoundingRegion(glyphs.flatMap(getCorners), 0);
  if (ink.height < MIN_INK_HEIGHT) return null;

  const offset = getOffset(ink);
  return {
    image: eraseSurroundings(image, ink, difference(allGlyphs, glyphs)),
    ink,
    centre: { x: centre.x + offset.x, y: centre.y + offset.y },
    scale,
  };
}

/** Cuts each detected line out of `page` along its ink. Lines without ink are dropped. */
export function cropLines(page, lines) {
  const regions = lines.map(({ region }) => region);
  const minHeight = MIN_HEIGHT_TO_MEDIAN * medianBy(regions, ({ height }) => height);
  return lines
    .map((line) => {
      const otherRegions = regions.filter((region) => region !== line.region);
      return cropLine(page, line, { minHeight, otherRegions });
    })
    .filter(Boolean);
}

/** Rotates a LineCrop, and its place on the page, by 180 degrees. */
export function flipCrop({ image, ink, centre, scale }) {
  return {
    image: { ...image, pixels: image.pixels.toReversed() },
    ink: { ...ink, x: image.width - ink.x, y: image.height - ink.y },
    centre: { x: -centre.x, y: -centre.y },
    scale,
  };
}
