import { maxBy, sumBy } from 'es-toolkit';
import { getBoundingRegion, getCorners, padRegion, rotatePoint } from './geometry.js';

const COARSE_PIXEL_COUNT = 576 * 416;
const FINE_PIXEL_COUNT = 1024 * 640;
const MIN_LINE_COUNT = 3;
const MIN_ELONGATION = 2.5;
const MAX_ANGLE_DEVIATION = 0.2;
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

/**
 * Finds the text lines of a document at any rotation. The result may still be upside down.
 * @returns {Promise<{region: Region, centre: {x: number, y: number}}[]>} `region` is in image
 *   coordinates; `centre` is in page coordinates, where the document's rows are horizontal.
 */
export async function findLines(image, detectText) {
  const { width, height } = image;
  const wholeImage = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const area = getTextArea(await detectText(image, wholeImage, COARSE_PIXEL_COUNT));
  if (!area) return [];

  const regions = await detectText(image, area, FINE_PIXEL_COUNT);
  const alignedRegions = getAlignedRegions(regions, area.angle);
  if (alignedRegions.length < MIN_LINE_COUNT) return [];

  const convertToAreaFrame = (region) => ({
    ...region,
    ...rotatePoint({ x: region.x - area.x, y: region.y - area.y }, -area.angle),
    angle: getDeviation(region, area.angle),
  });
  const getRowAngle = fitRowAngle(alignedRegions.map(convertToAreaFrame));
  return regions.map((region) => {
    const { x, y } = convertToAreaFrame(region);
    const rowAngle = getRowAngle(y);
    return {
      region: { ...region, angle: area.angle + rowAngle },
      centre: { x, y: y - x * Math.tan(rowAngle) },
    };
  });
}
