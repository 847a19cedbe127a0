import type { Location } from '../../api/types';
import type { Coordinates } from '../geometry/coordinates';
import { formatDistance } from './quantities';

/** "35.71204° S, 150.17731° E" */
export function formatCoordinates({ lat, lon }: Coordinates, decimalCount = 5): string {
  const latitude = `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(decimalCount)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** "±4 m", rounded up so that it never overstates the accuracy. */
export function formatAccuracy(accuracyM: number): string {
  return `±${formatDistance(Math.ceil(accuracyM))}`;
}

/** "35.7120° S, 150.1773° E · ±4 m" */
export function formatLocation(location: Location): string {
  const coordinates = formatCoordinates(location, 4);
  return location.accuracyM === null
    ? coordinates
    : `${coordinates} · ${formatAccuracy(location.accuracyM)}`;
}
