import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity, NetworkStatus } from '../connectivity';

function getNetworkStatus({ isConnected, isInternetReachable }: NetInfoState): NetworkStatus {
  // Both flags are null until they have been measured, which counts as online.
  if (isConnected === false) {
    return 'disconnected';
  }
  return isInternetReachable === false ? 'unreachable' : 'online';
}

export function createConnectivity(apiUrl: string): Connectivity {
  // configure() discards existing listeners, so it precedes every subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return {
    watchNetworkStatus: (listener) =>
      NetInfo.addEventListener((state) => listener(getNetworkStatus(state))),
  };
}
