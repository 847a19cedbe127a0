import type { BoundingBox, Coordinates } from './coordinates';

/** Returns the smallest box around `positions`, which must not be empty. */
export function getBounds(positions: Coordinates[]): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function doBoundsOverlap(first: BoundingBox, second: BoundingBox): boolean {
  const [west, south, east, north] = first;
  return west <= second[2] && south <= second[3] && east >= second[0] && north >= second[1];
}
