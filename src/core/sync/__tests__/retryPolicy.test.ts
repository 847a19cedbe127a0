import { getRetryDelayMs } from '../retryPolicy';

it.each([
  [1, 30_000],
  [2, 60_000],
  [6, 960_000],
  [7, 1_800_000],
])('backs off after attempt %i for %i ms', (attemptCount, expectedDelayMs) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
});
