import { meanBy, partition, sortBy } from 'es-toolkit';
import { findComponents, getPixelCentre } from './connected-components.js';
import { getBoundingRegion, getCorners, getHorizontalGap } from './geometry.js';

/** The height in pixels to which a detected line is scaled before its glyphs are found. */
export const LINE_HEIGHT = 40;
export const INK_THRESHOLD = 170;

const MIN_GLYPH_PIXELS = 4;
const MIN_INK_HEIGHT = 0.2 * LINE_HEIGHT;
// Anything taller is a border or the card's edge.
const MAX_DETECTED_GLYPH_HEIGHT = 1.7 * LINE_HEIGHT;
const MAX_LETTER_HEIGHT = 1.2 * LINE_HEIGHT;
const MAX_LETTER_OFFSET = 0.55 * LINE_HEIGHT;
const MAX_LETTER_GAP = 0.4 * LINE_HEIGHT;
// Marks are the dots and hamzas above and below letters.
const MAX_MARK_HEIGHT = 0.33 * LINE_HEIGHT;
const MAX_MARK_WIDTH = 0.6 * LINE_HEIGHT;
const MAX_MARK_OFFSET = 0.83 * LINE_HEIGHT;
const MIN_SEGMENT_GAP = 0.55 * LINE_HEIGHT;
const MIN_SEGMENT_WIDTH = 1.2 * LINE_HEIGHT;

/** Returns the connected pieces of ink. `offset` is their distance from the image's middle row. */
export function findGlyphs({ pixels, width, height }) {
  const mask = pixels.map((pixel) => pixel < INK_THRESHOLD);
  return findComponents(mask, width)
    .filter((indexes) => indexes.length >= MIN_GLYPH_PIXELS)
    .map((indexes) => {
      const points = indexes.map((index) => getPixelCentre(index, width));
      const offset = Math.abs(meanBy(points, ({ y }) => y) - height / 2);
      return { ...getBoundingRegion(points, 0), offset, indexes };
    });
}

export function getInkBounds(glyphs) {
  return getBoundingRegion(glyphs.flatMap(getCorners), 0);
}

function isTableRule({ width, height }) {
  return width > 2 * LINE_HEIGHT && height < MAX_MARK_HEIGHT;
}

function addAdjacentGlyphs(glyphs, candidates) {
  const [adjacent, distant] = partition(candidates, (candidate) =>
    glyphs.some((glyph) => getHorizontalGap(glyph, candidate) < MAX_LETTER_GAP),
  );
  return adjacent.length === 0 ? glyphs : addAdjacentGlyphs([...glyphs, ...adjacent], distant);
}

/** Selects the detected glyphs, and the final letters and marks that the detector leaves out. */
export function selectLineGlyphs(glyphs) {
  const [detected, undetected] = partition(
    glyphs.filter((glyph) => !isTableRule(glyph)),
    ({ isDetected }) => isDetected,
  );
  const letters = addAdjacentGlyphs(
    detected.filter(({ height }) => height < MAX_DETECTED_GLYPH_HEIGHT),
    undetected.filter(
      ({ height, offset, isInOtherLine }) =>
        height < MAX_LETTER_HEIGHT && offset < MAX_LETTER_OFFSET && !isInOtherLine,
    ),
  );
  const marks = undetected.filter(
    (glyph) =>
      glyph.height < MAX_MARK_HEIGHT &&
      glyph.width < MAX_MARK_WIDTH &&
      glyph.offset < (glyph.isInOtherLine ? MAX_LETTER_OFFSET : MAX_MARK_OFFSET) &&
      letters.some((letter) => getHorizontalGap(letter, glyph) < 0),
  );
  return [...letters, ...marks];
}

/** Separates a label from its value, or one script from the other, which then read better. */
export function splitAtWideGaps(glyphs) {
  const sortedGlyphs = sortBy(glyphs, [({ x, width }) => x - width / 2]);
  const segments = [[]];
  for (const [index, glyph] of sortedGlyphs.entries()) {
    const segmentBounds = getInkBounds(segments.at(-1));
    const startsSegment =
      segmentBounds.width > MIN_SEGMENT_WIDTH &&
      getHorizontalGap(segmentBounds, glyph) > MIN_SEGMENT_GAP &&
      getInkBounds(sortedGlyphs.slice(index)).width > MIN_SEGMENT_WIDTH;
    if (startsSegment) segments.push([]);
    segments.at(-1).push(glyph);
  }
  return segments.filter((segment) => getInkBounds(segment).height >= MIN_INK_HEIGHT);
}
