/** Rotates a point clockwise about the origin, in image coordinates. */
export function rotatePoint({ x, y }, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Converts `offset`, measured from the centre of `region` along its axes, to image coordinates. */
export function getRegionPoint(region, offset) {
  const { x, y } = rotatePoint(offset, region.angle);
  return { x: region.x + x, y: region.y + y };
}

export function getCorners(region) {
  return [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => getRegionPoint(region, { x: x * region.width, y: y * region.height })),
  );
}

/** Returns the smallest region at `angle` that contains `points`. */
export function getBoundingRegion(points, angle) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const centre = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export function padRegion(region, paddingX, paddingY = paddingX) {
  return { ...region, width: region.width + 2 * paddingX, height: region.height + 2 * paddingY };
}

export function containsPoint(region, point) {
  const { x, y } = rotatePoint({ x: point.x - region.x, y: point.y - region.y }, -region.angle);
  return Math.abs(x) < region.width / 2 && Math.abs(y) < region.height / 2;
}

/** Returns the distance between two upright regions, which is negative if they overlap. */
export function getHorizontalGap(first, second) {
  return Math.abs(first.x - second.x) - (first.width + second.width) / 2;
}
