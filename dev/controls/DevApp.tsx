import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevDevice } from './createDevDevice';
import { App } from '../../App';

export function DevApp({ device }: { device: DevDevice }): ReactNode {
  const { isRunning, launchCount } = useStore(device.lifecycle);
  return isRunning && <App key={launchCount} services={device.services} />;
}
