import { MEGABYTE } from '../limits';

const KILOBYTE = 1024;
const GIGABYTE = 1024 * MEGABYTE;

const integerFormat = new Intl.NumberFormat('en-AU');

/** "12,400" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 photo" or "3 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "48 KB", "2.1 MB" or "21.0 GB". */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1000 * MEGABYTE) {
    return `${(byteCount / GIGABYTE).toFixed(1)} GB`;
  }
  if (byteCount >= 1000 * KILOBYTE) {
    return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
  }
  return `${Math.ceil(byteCount / KILOBYTE)} KB`;
}

/** "12 m", "1.2 km" or "340 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${Math.round(distanceM)} m`;
  }
  const distanceKm = distanceM / 1000;
  return `${distanceKm < 100 ? distanceKm.toFixed(1) : formatInteger(Math.round(distanceKm))} km`;
}
