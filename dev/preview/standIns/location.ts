import type { LocationPermission, LocationProvider } from '../../../src/platform/location';

const FIX_INTERVAL_MS = 1000;

const PERMISSIONS_BY_STATE: Record<PermissionState, LocationPermission> = {
  granted: 'precise',
  prompt: 'undetermined',
  denied: 'denied',
};

/** Two local storage keys stand in for the phone settings that a browser lacks. */
export const location: LocationProvider = {
  async getPermission() {
    if (localStorage.getItem('hasPreciseLocation') === 'false') {
      return 'approximate';
    }
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS_BY_STATE[state];
  },

  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('precise'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'precise'),
      );
    }),

  hasServicesEnabled: async () => localStorage.getItem('hasLocationServices') !== 'false',

  /** A browser reports only changes, so this repeats its last position as a GPS receiver would. */
  async watchPosition(onFix) {
    let coordinates: GeolocationCoordinates | undefined;

    function reportFix(): void {
      if (coordinates) {
        const { latitude: lat, longitude: lon, accuracy: accuracyM } = coordinates;
        onFix({ lat, lon, accuracyM, timestampMs: Date.now() });
      }
    }

    const interval = setInterval(reportFix, FIX_INTERVAL_MS);
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        coordinates = position.coords;
        reportFix();
      },
      () => (coordinates = undefined),
    );
    return () => {
      clearInterval(interval);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
