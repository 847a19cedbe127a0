import type { Coordinates } from './coordinates';

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the compass point nearest to the initial great-circle bearing. */
export function getCompassDirection(origin: Coordinates, destination: Coordinates): string {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lonDifference = toRadians(destination.lon - origin.lon);
  const bearing = Math.atan2(
    Math.sin(lonDifference) * Math.cos(destinationLat),
    Math.cos(originLat) * Math.sin(destinationLat) -
      Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lonDifference),
  );
  return DIRECTIONS.at(Math.round((bearing / (2 * Math.PI)) * DIRECTIONS.length)) ?? 'north';
}
