import { sortBy } from 'es-toolkit';
import {
  getBoundingRegion,
  getCorners,
  getHorizontalGap,
  getRegionPoint,
  rotatePoint,
} from './geometry.js';
import { locateText } from './locate-text.js';
import { fitRowAngle, getAlignedRegions, getDeviation } from './text-angles.js';

const MAX_FRAGMENT_OFFSET = 0.25;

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
  const text = await locateText(image, detectText);
  if (!text) return [];
  const { area, regions } = text;

  const convertToAreaFrame = (region) => ({
    ...region,
    ...rotatePoint({ x: region.x - area.x, y: region.y - area.y }, -area.angle),
    angle: getDeviation(region, area.angle),
  });
  const getRowAngle = fitRowAngle(getAlignedRegions(regions, area.angle).map(convertToAreaFrame));
  const pageRegions = regions.map(convertToAreaFrame).map((region) => {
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
