import type { LocationFix } from '../core/geometry/coordinates';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type LocationPermission = 'precise' | 'approximate' | 'undetermined' | 'denied' | 'blocked';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Reports a fix about once a second, stationary or not. Resolves to the unsubscriber. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Promise<() => void>;
}
