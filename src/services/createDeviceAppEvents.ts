import type { AppEvents } from '@silkfold/core/services';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function createDeviceAppEvents(): AppEvents {
  return {
    subscribeToResume(listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        }),
        // expo-network reports the system's state and, unlike a reachability probe, sends no request.
        addNetworkStateListener(({ isConnected }) => {
          if (isConnected) listener();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
