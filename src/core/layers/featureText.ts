import { partition } from 'es-toolkit/array/partition';
import { unescape } from 'es-toolkit/string/unescape';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { words } from 'es-toolkit/string/words';
import { z } from 'zod/v3';

import { formatDateTime } from '../formatting/dates';
import { formatDistance } from '../formatting/quantities';
import { getCompassDirection } from '../geometry/compass';
import type { Coordinates } from '../geometry/coordinates';
import type { FeatureProperties } from './normalForm';
import type { Proximity } from './proximity';

// Layers converted from KML or an RSS feed carry HTML in their descriptions.
const LINE_BREAK_TAG_PATTERN = /\s*<(?:br\s*\/?|\/(?:p|div|tr|li))>\s*/gi;
const FORMATTING_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|em|strong|span|div|font|img|ul|ol|li|table|tbody|thead|tr|th|td)(?:\s[^<>]*)?>/gi;

// The pattern alone accepts an impossible offset, such as +99:99.
const timestampSchema = z.string().datetime({ offset: true, local: true }).pipe(z.coerce.date());

interface PropertyRow {
  name: string;
  label: string;
  value: string;
}

/** Returns an empty string for a value with nothing to show. */
function formatPropertyValue(value: unknown): string {
  if (typeof value === 'string' && timestampSchema.safeParse(value).success) {
    return formatDateTime(value);
  }
  if (typeof value === 'string') {
    const text = value.replace(LINE_BREAK_TAG_PATTERN, '\n').replace(FORMATTING_TAG_PATTERN, ' ');
    return unescape(text)
      .replace(/(?: |&nbsp;)+/g, ' ')
      .trim();
  }
  if (typeof value === 'number') {
    return String(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (Array.isArray(value)) {
    return value.map(formatPropertyValue).join(', ');
  }
  return listPropertyRows({ ...(value ?? {}) })
    .map((row) => `${row.label}: ${row.value}`)
    .join('\n');
}

/** "pubDate" and "PUB_DATE" become "Pub date". A single word keeps its case, as in "LGA". */
function formatPropertyName(name: string): string {
  const isCompoundIdentifier = /^[\w-]+$/.test(name) && /[_-]|[a-z][A-Z]/.test(name);
  return upperFirst(isCompoundIdentifier ? words(name).join(' ').toLowerCase() : name);
}

function listPropertyRows(properties: FeatureProperties): PropertyRow[] {
  return Object.entries(properties)
    .map(([name, value]) => ({
      name,
      label: formatPropertyName(name),
      value: formatPropertyValue(value),
    }))
    .filter((row) => row.value !== '');
}

/** Returns the feature's label on one line, empty if it has none, and its other properties. */
export function describeFeature(
  properties: FeatureProperties,
  labelProperty: string | null,
): { label: string; rows: PropertyRow[] } {
  const [[labelRow], rows] = partition(
    listPropertyRows(properties),
    (row) => row.name === labelProperty,
  );
  return { label: labelRow?.value.replace(/\s+/g, ' ') ?? '', rows };
}

function formatKilometres(distanceM: number): string {
  return distanceM < 1000 ? `${(distanceM / 1000).toFixed(2)} km` : formatDistance(distanceM);
}

/** "3.4 km south-east", or "0 km · you are inside". */
export function formatProximity(origin: Coordinates, proximity: Proximity): string {
  const { distanceM, nearestVertex } = proximity;
  return nearestVertex
    ? `${formatKilometres(distanceM)} ${getCompassDirection(origin, nearestVertex)}`
    : '0 km · you are inside';
}
