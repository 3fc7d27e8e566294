import { containsPoint, getBoundingRegion, getCorners, padRegion } from './geometry.js';
import { findDominantAngle, getAlignedRegions } from './text-angles.js';

// Most pictures need only the first search. The second finds a small or distant card.
const SEARCHES = [
  { pixelCount: 512 * 384, minLineCount: 8 },
  { pixelCount: 1024 * 768, minLineCount: 3 },
];
const CLOSE_UP_PIXEL_COUNT = 896 * 576;
const MIN_LINE_COUNT = 3;
const AREA_PADDING_RATIO = 0.06;
const MIN_AREA_WIDTH_RATIO = 0.55;
const MIN_AREA_USE = 0.4;

function getTextArea(regions, minLineCount) {
  const angle = findDominantAngle(regions, minLineCount);
  if (angle === null) return null;
  const area = getBoundingRegion(regions.flatMap(getCorners), angle);
  return padRegion(area, AREA_PADDING_RATIO * Math.max(area.width, area.height));
}

/** A search can miss the faint labels of a distant card, so the close-up covers more than it found. */
function widenArea(area, imageLength) {
  return { ...area, width: Math.max(area.width, MIN_AREA_WIDTH_RATIO * imageLength) };
}

async function searchImage(image, detectText) {
  const { width, height } = image;
  const wholeImage = { x: width / 2, y: height / 2, width, height, angle: 0 };
  for (const { pixelCount, minLineCount } of SEARCHES) {
    const regions = await detectText(image, wholeImage, pixelCount);
    const area = getTextArea(regions, minLineCount);
    if (area) return { area: widenArea(area, Math.max(width, height)), regions };
  }
  return null;
}

/** True if text runs off the edge of `area`, or `textArea` fills little of it. */
function isBadlyFramed(area, regions, textArea) {
  const isCutOff = getAlignedRegions(regions, area.angle)
    .flatMap(getCorners)
    .some((corner) => !containsPoint(area, corner));
  return isCutOff || textArea.width * textArea.height < MIN_AREA_USE * area.width * area.height;
}

async function detectCloseUp(image, detectText, area) {
  const regions = await detectText(image, area, CLOSE_UP_PIXEL_COUNT);
  const textArea = getTextArea(regions, MIN_LINE_COUNT);
  if (!textArea || !isBadlyFramed(area, regions, textArea)) return { area, regions };
  return { area: textArea, regions: await detectText(image, textArea, CLOSE_UP_PIXEL_COUNT) };
}

/**
 * Finds the `area` of `image` that holds text, at the text's angle, and the text `regions` in it.
 * Returns null if there is too little text for a document.
 */
export async function locateText(image, detectText) {
  const overview = await searchImage(image, detectText);
  if (!overview) return null;
  const { area, regions } = await detectCloseUp(image, detectText, overview.area);
  if (getAlignedRegions(regions, area.angle).length < MIN_LINE_COUNT) return null;

  // The detector misses different short words at each scale.
  const missedRegions = overview.regions.filter(
    (candidate) =>
      !regions.some(
        (region) => containsPoint(region, candidate) || containsPoint(candidate, region),
      ),
  );
  return { area, regions: [...regions, ...missedRegions] };
}
