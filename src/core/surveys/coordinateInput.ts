import { clamp } from 'es-toolkit/math/clamp';

import {
  areCoordinatesInRange,
  type BoundingBox,
  type Coordinates,
  getDistanceM,
} from '../geometry/coordinates';
import { normalizeMinusSigns } from './numberInput';

/** A correction is suggested only if it is within this distance of the project's extent. */
const MAX_CORRECTION_DISTANCE_M = 100_000;

/** A Google Maps place link holds the pin after `!3d`, and only the viewport centre after `@`. */
const PLACE_LINK_PATTERN = /!3D(-?[\d.]+)!4D(-?[\d.]+)/;
const MAP_LINK_PATTERN = /(?:GEO:|:\/\/.*?[@=/])(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/;

export type CoordinateReading =
  | { kind: 'unreadable' | 'out_of_range' }
  | { kind: 'inside' | 'sign_corrected' | 'order_corrected'; coordinates: Coordinates }
  | { kind: 'outside'; coordinates: Coordinates; distanceM: number };

/** Reduces `text` to its numbers, separators and hemisphere letters. */
function normalizeCoordinateText(text: string): string {
  const upperCaseText = normalizeMinusSigns(text).toUpperCase();
  const link = PLACE_LINK_PATTERN.exec(upperCaseText) ?? MAP_LINK_PATTERN.exec(upperCaseText);
  if (link) {
    return link.slice(1).join(' ');
  }
  return upperCaseText
    .replace(/±.*/, '')
    .replace(/\b(LAT|LON|LNG|DEG|GPS)[A-Z]*\.?/g, '')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/-\s+/g, '-');
}

/** `parts` holds degrees, then optional minutes and seconds. */
function parseAngle(parts: string[], isNegativeHemisphere: boolean): number | null {
  const values = parts.map((part) => Number(part.replace(',', '.')));
  const [degrees = 0, minutes = 0, seconds = 0] = values;
  const hasValidParts =
    values.slice(0, -1).every(Number.isInteger) &&
    values.slice(1).every((value) => value >= 0 && value < 60);
  if (!hasValidParts) {
    return null;
  }
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return isNegativeHemisphere || parts[0]?.startsWith('-') ? -magnitude : magnitude;
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Checks no range. */
function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeCoordinateText(text);
  // A comma is a decimal separator only in text that has no decimal point.
  const numberPattern = /\d\.\d/.test(normalizedText) ? /-?\d+(\.\d+)?/g : /-?\d+(,\d+)?/g;
  const numbers = normalizedText.match(numberPattern) ?? [];
  const letters = normalizedText.replace(/[^A-Z]/g, '');
  if (![2, 4, 6].includes(numbers.length) || !/^([NS]?[EW]?|[EW][NS])$/.test(letters)) {
    return null;
  }

  const firstParts = numbers.slice(0, numbers.length / 2);
  const secondParts = numbers.slice(numbers.length / 2);
  const isLongitudeFirst = /^[EW][NS]/.test(letters) || /^\W*(lon|lng)/i.test(text);
  const lat = parseAngle(isLongitudeFirst ? secondParts : firstParts, letters.includes('S'));
  const lon = parseAngle(isLongitudeFirst ? firstParts : secondParts, letters.includes('W'));
  return lat === null || lon === null ? null : { lat, lon };
}

function getDistanceToExtentM(point: Coordinates, [west, south, east, north]: BoundingBox): number {
  return getDistanceM(point, {
    lat: clamp(point.lat, south, north),
    lon: clamp(point.lon, west, east),
  });
}

function listSignVariants({ lat, lon }: Coordinates): Coordinates[] {
  return [
    { lat, lon },
    { lat: -lat, lon },
    { lat, lon: -lon },
    { lat: -lat, lon: -lon },
  ];
}

/** Reads typed coordinates, and uses `extent` to detect a wrong sign or swapped values. */
export function readCoordinateInput(text: string, extent: BoundingBox): CoordinateReading {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    return { kind: 'unreadable' };
  }

  const isNearExtent = (point: Coordinates): boolean =>
    areCoordinatesInRange(point) &&
    getDistanceToExtentM(point, extent) <= MAX_CORRECTION_DISTANCE_M;

  if (!isNearExtent(coordinates)) {
    const signCorrection = listSignVariants(coordinates).find(isNearExtent);
    if (signCorrection) {
      return { kind: 'sign_corrected', coordinates: signCorrection };
    }
    const swapped = { lat: coordinates.lon, lon: coordinates.lat };
    const orderCorrection = listSignVariants(swapped).find(isNearExtent);
    if (orderCorrection) {
      return { kind: 'order_corrected', coordinates: orderCorrection };
    }
  }
  if (!areCoordinatesInRange(coordinates)) {
    return { kind: 'out_of_range' };
  }
  const distanceM = getDistanceToExtentM(coordinates, extent);
  return distanceM === 0
    ? { kind: 'inside', coordinates }
    : { kind: 'outside', coordinates, distanceM };
}
