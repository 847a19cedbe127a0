import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { ...GRANTED, status: 'denied', granted: false };
const TIMESTAMP_MS = 1_799_366_640_123.456;

function buildPosition(accuracy) {
  return {
    timestamp: TIMESTAMP_MS,
    coords: {
      latitude: -35.71204,
      longitude: 150.17731,
      accuracy,
      altitude: 86.2,
      altitudeAccuracy: 3.1,
      heading: -1,
      speed: -1,
    },
  };
}

async function startWatch() {
  const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const stopWatch = await location.watchPosition(onFix, onError);
  const [options, emitPosition, emitError] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
  return { onFix, onError, remove, stopWatch, options, emitPosition, emitError };
}

it.each([
  ['precise', { ...GRANTED, android: { accuracy: 'fine' } }],
  ['precise', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['approximate', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ['undetermined', { ...DENIED, status: 'undetermined' }],
  ['denied', { ...DENIED, android: { accuracy: 'none' } }],
  ['blocked', { ...DENIED, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedPermission, response) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

describe('watchPosition', () => {
  it('requests the highest accuracy without a distance filter', async () => {
    const { options } = await startWatch();

    expect(options).toMatchObject({ accuracy: Location.Accuracy.Highest, distanceInterval: 0 });
  });

  it.each([
    [4.7, 4.7],
    [-1, null],
    [0, null],
    [null, null],
  ])('converts a position with accuracy=%s', async (accuracy, accuracyM) => {
    const { emitPosition, onFix } = await startWatch();

    emitPosition(buildPosition(accuracy));

    expect(onFix).toHaveBeenCalledWith({
      lat: -35.71204,
      lon: 150.17731,
      accuracyM,
      timestampMs: TIMESTAMP_MS,
    });
  });

  it('forwards a failure of the iOS stream', async () => {
    const { emitError, onError } = await startWatch();

    emitError('Location services are disabled');

    expect(onError).toHaveBeenCalled();
  });

  it('removes the subscription when it is stopped', async () => {
    const { stopWatch, remove } = await startWatch();

    stopWatch();

    expect(remove).toHaveBeenCalled();
  });
});
