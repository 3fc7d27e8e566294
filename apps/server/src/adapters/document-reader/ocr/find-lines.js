import { maxBy, sortBy, sumBy } from 'es-toolkit';
import {
  containsPoint,
  getBoundingRegion,
  getCorners,
  getHorizontalGap,
  getRegionPoint,
  padRegion,
  rotatePoint,
} from './geometry.js';

const COARSE_PIXEL_COUNT = 512 * 384;
const FINE_PIXEL_COUNT = 896 * 576;
const MIN_LINE_COUNT = 3;
const MIN_ELONGATION = 2.5;
const MAX_ANGLE_DEVIATION = 0.2;
const MAX_FRAGMENT_OFFSET = 0.25;
const AREA_PADDING_RATIO = 0.06;

function getWeightedMean(regions, getValue) {
  const getWeight = (region) => region.width ** 2;
  return (
    sumBy(regions, (region) => getWeight(region) * getValue(region)) / sumBy(regions, getWeight)
  );
}

/** Returns the signed angle between two undirected lines. */
function getDeviation(region, angle) {
  return Math.atan(Math.tan(region.angle - angle));
}

/** Returns the regions that run along `angle` and are long enough for their angle to be reliable. */
function getAlignedRegions(regions, angle) {
  return regions.filter(
    (region) =>
      region.width > MIN_ELONGATION * region.height &&
      Math.abs(getDeviation(region, angle)) < MAX_ANGLE_DEVIATION,
  );
}

function getTextArea(regions) {
  const groups = regions.map(({ angle }) => getAlignedRegions(regions, angle));
  const alignedRegions = maxBy(groups, (group) => sumBy(group, (region) => region.width)) ?? [];
  if (alignedRegions.length < MIN_LINE_COUNT) return null;

  const [{ angle }] = alignedRegions;
  const meanAngle =
    angle + getWeightedMean(alignedRegions, (region) => getDeviation(region, angle));
  const area = getBoundingRegion(regions.flatMap(getCorners), meanAngle);
  return padRegion(area, AREA_PADDING_RATIO * Math.max(area.width, area.height));
}

/** Fits the angle of a row as a linear function of y, since rows converge under perspective. */
function fitRowAngle(regions) {
  const meanY = getWeightedMean(regions, ({ y }) => y);
  const meanAngle = getWeightedMean(regions, ({ angle }) => angle);
  const covariance = getWeightedMean(regions, ({ y, angle }) => (y - meanY) * (angle - meanAngle));
  const variance = getWeightedMean(regions, ({ y, height }) => (y - meanY) ** 2 + height ** 2);
  return (y) => meanAngle + (covariance / variance) * (y - meanY);
}

/** Joins the fragments of a line, which the detector often splits between words. */
function mergeFragments(regions) {
  const lines = [];
  for (const region of sortBy(regions, ['x'])) {
    const index = lines.findIndex(
      (line) =>
        Math.abs(line.y - region.y) < MAX_FRAGMENT_OFFSET * Math.min(line.height, region.height) &&
        getHorizontalGap(line, region) < 0,
    );
    if (index < 0) lines.push(region);
    else lines[index] = getBoundingRegion([lines[index], region].flatMap(getCorners), 0);
  }
  return lines;
}

/**
 * Finds the text lines of a document at any rotation. The result may still be upside down.
 * @returns {Promise<{region: Region, centre: {x: number, y: number}}[]>} `region` is in image
 *   coordinates; `centre` is in page coordinates, where the document's rows are horizontal.
 */
export async function findLines(image, detectText) {
  const { width, height } = image;
  const wholeImage = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const coarseRegions = await detectText(image, wholeImage, COARSE_PIXEL_COUNT);
  const area = getTextArea(coarseRegions);
  if (!area) return [];

  const fineRegions = await detectText(image, area, FINE_PIXEL_COUNT);
  const alignedRegions = getAlignedRegions(fineRegions, area.angle);
  if (alignedRegions.length < MIN_LINE_COUNT) return [];
  const missedRegions = coarseRegions.filter(
    (coarse) =>
      !fineRegions.some((fine) => containsPoint(fine, coarse) || containsPoint(coarse, fine)),
  );

  const convertToAreaFrame = (region) => ({
    ...region,
    ...rotatePoint({ x: region.x - area.x, y: region.y - area.y }, -area.angle),
    angle: getDeviation(region, area.angle),
  });
  const getRowAngle = fitRowAngle(alignedRegions.map(convertToAreaFrame));
  const pageRegions = [...fineRegions, ...missedRegions].map(convertToAreaFrame).map((region) => {
    const estimatedY = region.y - region.x * Math.tan(getRowAngle(region.y));
    return { ...region, y: region.y - region.x * Math.tan(getRowAngle(estimatedY)), angle: 0 };
  });

  return mergeFragments(pageRegions).map((line) => {
    const { x, y } = line;
    const position = getRegionPoint(area, { x, y: y + x * Math.tan(getRowAngle(y)) });
    return {
      region: { ...line, ...position, angle: area.angle + getRowAngle(y) },
      centre: { x, y },
    };
  });
}
