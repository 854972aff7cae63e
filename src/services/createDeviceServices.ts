import { createUnavailableBilling } from '@silkfold/core/premium/billing';
import { randomUUID } from 'expo-crypto';
import { Appearance, RefreshControl } from 'react-native';

import { createDeviceBackend } from './backend/createDeviceBackend';
import { createDeviceAppEvents } from './createDeviceAppEvents';
import { createDevicePhotoFileStore } from './createDevicePhotoFileStore';
import { createDeviceStorage } from './createDeviceStorage';
import { createEditorServices } from './editor/createEditorServices';
import { createExportServices } from './export/createExportServices';
import { getDeviceRegion } from './getDeviceRegion';
import { createImportServices } from './import/createImportServices';
import { playHaptic } from './playHaptic';
import type { AppServices } from './services';
import appConfig from '../../app.json';

/** Returns the services of a release build. */
export function createDeviceServices(): AppServices {
  const photoFiles = createDevicePhotoFileStore();
  return {
    ...createEditorServices(),
    ...createExportServices({ photoFiles }),
    ...createImportServices(),
    clientKind: 'phone',
    storage: createDeviceStorage(),
    photoFiles,
    backend: createDeviceBackend(),
    billing: createUnavailableBilling(),
    appEvents: createDeviceAppEvents(),
    region: getDeviceRegion(),
    createId: randomUUID,
    getTime: Date.now,
    RefreshControl,
    playHaptic,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    appVersion: appConfig.expo.version,
    websiteUrl: process.env.EXPO_PUBLIC_WEBSITE_URL || null,
  };
}
