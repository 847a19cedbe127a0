import { distance } from 'geokdbush';

import type { Location, Project } from '../../api/types';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Location {
  timestampMs: number;
}

/** West, south, east and north, in degrees. */
export type BoundingBox = Project['extent'];

/** Returns the haversine distance in metres. */
export function getDistanceM(origin: Coordinates, destination: Coordinates): number {
  return distance(origin.lon, origin.lat, destination.lon, destination.lat) * 1000;
}
