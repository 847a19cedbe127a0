import { formatLocation } from '../locations';

it.each([
  [{ lat: -35.71204, lon: 150.17731, accuracyM: 3.2 }, '35.7120° S, 150.1773° E · ±4 m'],
  [{ lat: 47.62716, lon: -122.33733, accuracyM: null }, '47.6272° N, 122.3373° W'],
])('formats %j as %s', (location, expectedText) => {
  expect(formatLocation(location)).toBe(expectedText);
});
