import { distance } from 'geokdbush';

import type { Location, Project } from '../../api/types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Location {
  timestampMs: number;
}

/** West, south, east and north, in degrees. */
export type BoundingBox = Project['extent'];

/** False also when `lat` or `lon` is NaN. */
export function areCoordinatesInRange({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the haversine distance in metres. */
export function getDistanceM(origin: Coordinates, destination: Coordinates): number {
  return distance(origin.lon, origin.lat, destination.lon, destination.lat) * 1000;
}
