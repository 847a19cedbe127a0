import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [{ type: 'cellular', isConnected: true, isInternetReachable: true }, 'online'],
  [{ type: 'cellular', isConnected: true, isInternetReachable: null }, 'online'],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, 'online'],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, 'unreachable'],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, 'disconnected'],
])('reports %j as %s', (state, expectedStatus) => {
  const listener = jest.fn();
  createConnectivity('https://api.test').watchNetworkStatus(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expectedStatus);
});

it('checks reachability against the API instead of a third party', () => {
  createConnectivity('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    useNativeReachability: false,
  });
});

it.each([
  [204, true],
  [200, false],
  [503, false],
])('treats status %i from the health check as reachable=%s', async (status, isReachable) => {
  createConnectivity('https://api.test');

  const { reachabilityTest } = NetInfo.configure.mock.lastCall[0];

  expect(await reachabilityTest({ status })).toBe(isReachable);
});
