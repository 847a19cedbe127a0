import { type Coordinates, RADIANS_PER_DEGREE } from './coordinates';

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

/** Returns the compass point nearest to the initial great-circle bearing. */
export function getCompassDirection(origin: Coordinates, destination: Coordinates): string {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lonDifference = (destination.lon - origin.lon) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(lonDifference) * Math.cos(destinationLat),
    Math.cos(originLat) * Math.sin(destinationLat) -
      Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lonDifference),
  );
  return DIRECTIONS.at(Math.round((bearing / (2 * Math.PI)) * DIRECTIONS.length)) ?? 'north';
}
