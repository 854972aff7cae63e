import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceAppEvents } from './createDeviceAppEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

function subscribeListener() {
  const listener = jest.fn();
  createDeviceAppEvents().subscribeToResume(listener);
  return listener;
}

it.each([
  ['active', 1],
  ['background', 0],
])('for the app state %s, calls the listener %d times', (state, callCount) => {
  const listener = subscribeListener();

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(callCount);
});

it.each([
  [true, 1],
  [false, 0],
])('when isConnected becomes %s, calls the listener %d times', (isConnected, callCount) => {
  const listener = subscribeListener();

  addNetworkStateListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledTimes(callCount);
});

it.each([
  [{}, 1],
  [{ isInternetReachable: true }, 2],
  [{ type: 'CELLULAR' }, 2],
])(
  'for two network states that differ by %j, calls the listener %d times',
  (changes, callCount) => {
    const listener = subscribeListener();
    const networkState = { type: 'WIFI', isConnected: true, isInternetReachable: false };

    addNetworkStateListener.mock.lastCall[0](networkState);
    addNetworkStateListener.mock.lastCall[0]({ ...networkState, ...changes });

    expect(listener).toHaveBeenCalledTimes(callCount);
  },
);
