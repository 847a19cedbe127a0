/** Returns the squared distance from (x, y) to the segment from (0, 0) to (endX, endY). */
export function getSquaredSegmentDistance(
  x: number,
  y: number,
  endX: number,
  endY: number,
): number {
  const projection = x * endX + y * endY;
  if (projection <= 0) {
    return x * x + y * y;
  }
  const squaredLength = endX * endX + endY * endY;
  if (projection >= squaredLength) {
    return (x - endX) * (x - endX) + (y - endY) * (y - endY);
  }
  const crossProduct = x * endY - y * endX;
  return (crossProduct * crossProduct) / squaredLength;
}

/** Returns the area enclosed by a closed ring of [x, y] positions. */
export function getRingArea(ring: [number, number][]): number {
  const doubledArea = ring.reduce((total, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return total + (nextX - x) * (nextY + y);
  }, 0);
  return Math.abs(doubledArea) / 2;
}
