import { AppState } from 'react-native';

import { lifecycle } from '../lifecycle';

function watchForeground() {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValue(subscription);
  const unsubscribe = lifecycle.watchForeground(listener);
  return { listener, subscription, unsubscribe };
}

it.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('on the state %s calls the listener with %j', (state, expectedCalls) => {
  const { listener } = watchForeground();

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('removes its subscription', () => {
  const { subscription, unsubscribe } = watchForeground();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
