import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Location } from '../api/types';
import type { LocationPermission } from '../platform/location';

export interface LocationState {
  /** `searching` means that the receiver is on and has no recent fix. */
  status: 'idle' | 'permission_denied' | 'services_off' | 'searching' | 'tracking';
  permission: LocationPermission;
  /** Set only while `status` is `tracking`. */
  fix: Location | null;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({
    status: 'idle',
    permission: 'undetermined',
    fix: null,
  }));
}
