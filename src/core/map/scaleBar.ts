import { formatInteger } from '../formatting/quantities';

const MAX_WIDTH = 96;

/** Returns the longest bar, up to MAX_WIDTH points, that spans 1, 2 or 5 times a power of ten. */
export function getScaleBar(metresPerPoint: number): { width: number; label: string } {
  const maxLengthM = MAX_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthM) ?? 1);
  return {
    width: lengthM / metresPerPoint,
    label: lengthM < 1000 ? `${lengthM} m` : `${formatInteger(lengthM / 1000)} km`,
  };
}
