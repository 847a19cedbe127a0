import * as Location from 'expo-location';

import type { LocationFix } from '../../core/geometry/coordinates';
import type { LocationPermission, LocationProvider } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // The default distance filter withholds fixes from a stationary phone.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isApproximate =
      response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return response.canAskAgain ? 'denied' : 'blocked';
}

function convertFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const isAccuracyKnown = coords.accuracy !== null && coords.accuracy > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isAccuracyKnown ? coords.accuracy : null,
    timestampMs: timestamp,
  };
}

export const location: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onFix(convertFix(position)),
      onError,
    );
    return () => subscription.remove();
  },
};
