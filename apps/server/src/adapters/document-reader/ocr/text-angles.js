import { maxBy, sumBy } from 'es-toolkit';

const MIN_ELONGATION = 2.5;
const MAX_ANGLE_DEVIATION = 0.2;

function getWeightedMean(regions, getValue) {
  const getWeight = (region) => region.width ** 2;
  return (
    sumBy(regions, (region) => getWeight(region) * getValue(region)) / sumBy(regions, getWeight)
  );
}

/** Returns the signed angle between two undirected lines. */
export function getDeviation(region, angle) {
  return Math.atan(Math.tan(region.angle - angle));
}

/** Returns the regions that run along `angle` and are long enough for their angle to be reliable. */
export function getAlignedRegions(regions, angle) {
  return regions.filter(
    (region) =>
      region.width > MIN_ELONGATION * region.height &&
      Math.abs(getDeviation(region, angle)) < MAX_ANGLE_DEVIATION,
  );
}

/** Returns the angle of most of the text, or null if fewer than `minLineCount` lines share one. */
export function findDominantAngle(regions, minLineCount) {
  const groups = regions.map(({ angle }) => getAlignedRegions(regions, angle));
  const alignedRegions = maxBy(groups, (group) => sumBy(group, (region) => region.width)) ?? [];
  if (alignedRegions.length < minLineCount) return null;
  const [{ angle }] = alignedRegions;
  return angle + getWeightedMean(alignedRegions, (region) => getDeviation(region, angle));
}

/** Fits the angle of a row as a linear function of y, since rows converge under perspective. */
export function fitRowAngle(regions) {
  const meanY = getWeightedMean(regions, ({ y }) => y);
  const meanAngle = getWeightedMean(regions, ({ angle }) => angle);
  const covariance = getWeightedMean(regions, ({ y, angle }) => (y - meanY) * (angle - meanAngle));
  const variance = getWeightedMean(regions, ({ y, height }) => (y - meanY) ** 2 + height ** 2);
  return (y) => meanAngle + (covariance / variance) * (y - meanY);
}
