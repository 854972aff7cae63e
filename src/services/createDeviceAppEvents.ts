import type { AppEvents } from '@silkfold/core/services';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

export function createDeviceAppEvents(): AppEvents {
  return {
    subscribeToResume(listener) {
      let previousNetworkState: NetworkState = {};
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        }),
        // expo-network reports the system's state and, unlike a reachability probe, sends no request.
        addNetworkStateListener((networkState) => {
          // Android repeats the same state at each change of signal strength or bandwidth.
          if (networkState.isConnected && !shallow(networkState, previousNetworkState)) listener();
          previousNetworkState = networkState;
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
