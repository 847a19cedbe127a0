import { z } from 'zod/v3';

import type { BoundingBox } from '../geometry/coordinates';
import { MAX_NAME_LENGTH } from '../limits';
import { parseNumberInput } from '../surveys/numberInput';

const DEGREES_PATTERN = /^([NSEW]?)(.*?)[°º\s]*([NSEW]?)$/;

/** Reads "-35.7", "-35,7" or "35.7° S". `hemispheres` holds the positive, then negative, letter. */
function parseDegrees(text: string, hemispheres: 'NS' | 'EW'): number | null {
  const [, prefix = '', numberText = '', suffix = ''] =
    DEGREES_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const hemisphere = prefix + suffix;
  // Degrees never reach 1000, so a comma is always a decimal separator.
  const degrees = parseNumberInput(numberText.replace(',', '.'));
  if (degrees === null || !hemispheres.includes(hemisphere)) {
    return null;
  }
  return hemisphere === hemispheres[1] ? -Math.abs(degrees) : degrees;
}

function createDegreesSchema(
  hemispheres: 'NS' | 'EW',
  limit: number,
  message: string,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => parseDegrees(text, hemispheres))
    .pipe(z.number({ message }).min(-limit, message).max(limit, message));
}

const latitude = createDegreesSchema('NS', 90, 'Enter a latitude from -90 to 90');
const longitude = createDegreesSchema('EW', 180, 'Enter a longitude from -180 to 180');

export const extentSchema = z
  .object({ north: latitude, south: latitude, west: longitude, east: longitude })
  .refine(({ north, south }) => north > south, {
    path: ['north'],
    message: 'Must be greater than South. Australian latitudes are negative.',
  })
  .refine(({ west, east }) => east > west, { path: ['east'], message: 'Must be greater than West' })
  .transform(({ west, south, east, north }): BoundingBox => [west, south, east, north]);

export const projectSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a project name')
    .max(MAX_NAME_LENGTH, `Shorten the project name to ${MAX_NAME_LENGTH} characters`),
  extent: extentSchema,
});

export type ProjectInput = z.input<typeof projectSchema>;

export function getExtentInput(extent: BoundingBox | undefined): ProjectInput['extent'] {
  const [west = '', south = '', east = '', north = ''] = extent?.map(String) ?? [];
  return { north, south, west, east };
}
