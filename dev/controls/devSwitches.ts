import { createStore } from 'zustand/vanilla';

export const DEV_SWITCH_LABELS = {
  isCameraDenied: 'Deny the camera',
  isLibraryDenied: 'Deny the photo library',
  isOffline: 'Offline',
  isDiskFull: 'Full disk',
  isStorageUnavailable: 'Storage fails to open',
};

export type DevSwitchName = keyof typeof DEV_SWITCH_LABELS;

/** The simulated conditions that stand-ins read. */
export const devSwitches = createStore<Record<DevSwitchName, boolean>>(() => ({
  isCameraDenied: false,
  isLibraryDenied: false,
  isOffline: false,
  isDiskFull: false,
  isStorageUnavailable: false,
}));
