import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import { formatDistance } from '../formatting/quantities';
import { type BoundingBox, getDistanceM } from '../geometry/coordinates';

const MARGIN_FRACTION = 0.05;
// About 200 m, which also gives an area to a layer of one point.
const MIN_MARGIN_DEGREES = 0.002;
const DECIMAL_COUNT = 4;

function padRange(low: number, high: number, limit: number): [number, number] {
  const margin = Math.max((high - low) * MARGIN_FRACTION, MIN_MARGIN_DEGREES);
  return [
    round(clamp(low - margin, -limit, limit), DECIMAL_COUNT),
    round(clamp(high + margin, -limit, limit), DECIMAL_COUNT),
  ];
}

/** Returns a project extent that contains a layer's `bounds` with a margin. */
export function getExtentAround([west, south, east, north]: BoundingBox): BoundingBox {
  const [paddedWest, paddedEast] = padRange(west, east, 180);
  const [paddedSouth, paddedNorth] = padRange(south, north, 90);
  return [paddedWest, paddedSouth, paddedEast, paddedNorth];
}

/** "18.1 km × 22.2 km": the width across the middle, then the height. */
export function describeExtentSize([west, south, east, north]: BoundingBox): string {
  const lat = (south + north) / 2;
  const widthM = getDistanceM({ lat, lon: 0 }, { lat, lon: 1 }) * (east - west);
  const heightM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: west });
  return `${formatDistance(widthM)} × ${formatDistance(heightM)}`;
}
