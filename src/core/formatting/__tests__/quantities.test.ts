import { formatBytes, formatCount, formatDistance } from '../quantities';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [612 * 1024, '612 KB'],
  [1_048_000, '1.0 MB'],
  [25 * 1_048_576, '25.0 MB'],
  [2 ** 31, '2.0 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

it.each([
  [12.4, '12 m'],
  [999.6, '1.0 km'],
  [1240, '1.2 km'],
  [12_400_000, '12,400 km'],
])('formats %d metres as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});
