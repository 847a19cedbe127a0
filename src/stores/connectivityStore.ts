import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkStatus } from '../platform/connectivity';

interface ConnectivityState {
  networkStatus: NetworkStatus;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ networkStatus: 'online' }));
}
