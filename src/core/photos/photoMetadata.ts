import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import type { Location, LocationSource } from '../../api/types';
import { areCoordinatesInRange } from '../geometry/coordinates';

/** The picker's flat EXIF dictionary, whose value types differ between iOS and Android. */
export type ExifTags = Record<string, unknown>;

export interface PhotoLocation extends Location {
  source: LocationSource;
}

export interface PhotoMetadata {
  /** The camera's local time in ISO 8601, followed by its UTC offset only where that is known. */
  captureTime: string | null;
  location: PhotoLocation | null;
}

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:MM:SS'.length;
const EXIF_TIME_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)[ T](\d\d:\d\d:\d\d).*$/;
const OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

const localTimeSchema = z
  .string()
  .length(LOCAL_TIME_LENGTH)
  .datetime({ local: true, precision: 0 });

function parseCaptureTime({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): string | null {
  const localTime = String(DateTimeOriginal).replace(EXIF_TIME_PATTERN, '$1-$2-$3T$4');
  if (!localTimeSchema.safeParse(localTime).success) {
    return null;
  }
  const offset = String(OffsetTimeOriginal);
  return OFFSET_PATTERN.test(offset) ? localTime + offset : localTime;
}

/** Android's value is already signed. On iOS only `reference` gives the hemisphere. */
function parseCoordinate(value: unknown, reference: unknown): number {
  if (typeof value !== 'number') {
    return NaN;
  }
  return reference === 'S' || reference === 'W' ? -Math.abs(value) : value;
}

/** iOS reports a number, and Android a rational such as "47/10". */
function parseAccuracy(value: unknown): number | null {
  const [numerator = NaN, denominator = 1] = String(value).split('/').map(Number);
  const accuracyM = numerator / denominator;
  return Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null;
}

function parseLocation(tags: ExifTags): PhotoLocation | null {
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lon = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef);
  // Android reports redacted and unparseable coordinates as 0,0.
  if (!areCoordinatesInRange({ lat, lon }) || (lat === 0 && lon === 0)) {
    return null;
  }
  return { lat, lon, accuracyM: parseAccuracy(tags.GPSHPositioningError), source: 'exif' };
}

export function parseExifTags(tags: ExifTags): PhotoMetadata {
  return { captureTime: parseCaptureTime(tags), location: parseLocation(tags) };
}

/** `offset` is empty where it is unknown. */
export function splitCaptureTime(captureTime: string): { localTime: string; offset: string } {
  return {
    localTime: captureTime.slice(0, LOCAL_TIME_LENGTH),
    offset: captureTime.slice(LOCAL_TIME_LENGTH),
  };
}

/** Completes a time that has no offset with that of the phone's time zone on the same date. */
export function applyDefaultOffset(captureTime: string): string {
  const { localTime, offset } = splitCaptureTime(captureTime);
  return localTime + (offset || format(parseISO(localTime), 'xxx'));
}
