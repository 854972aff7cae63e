import type { CoreServices } from '@silkfold/core';
import type { PhotoFileStore } from '@silkfold/core/db/storage';
import type { Settings } from '@silkfold/core/store/settingsStore';
import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { EditorServices } from './editor/editorServices';
import type { ExportServices } from './export/exportServices';
import type { ImportServices } from './import/importServices';

export interface DevicePhotoFileStore extends PhotoFileStore {
  /** Returns the file's current URI. Never store it: the iOS container path changes on update. */
  getFileUri(fileName: string): string;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

/** Everything outside the process that the phone app needs. An entry point passes it to App. */
export interface AppServices extends CoreServices, EditorServices, ExportServices, ImportServices {
  photoFiles: DevicePhotoFileStore;
  RefreshControl: ComponentType<RefreshControlProps>;
  playHaptic: (effect: HapticEffect) => void;
  /** Makes the keyboard and the system's pickers follow the appearance setting. */
  setNativeAppearance: (appearance: Settings['appearance']) => void;
  appVersion: string;
  /** The companion website; null when the build has none. */
  websiteUrl: string | null;
}
