import { createUnavailableBilling } from '@silkfold/core/premium/billing';
import { v4 as uuidv4 } from 'uuid';

import { createPreviewStorage } from './createPreviewStorage';
import { createEmulatorBackend } from '../firebase/createEmulatorBackend';
import { createPreviewEditorServices } from './editor/createPreviewEditorServices';
import { createPreviewExportServices } from './export/createPreviewExportServices';
import { createPreviewImportServices } from './import/createPreviewImportServices';
import { openPreviewPhotoFileStore } from './openPreviewPhotoFileStore';
import { PreviewRefreshControl } from './PreviewRefreshControl';
import appConfig from '../../app.json';
import { createDeviceAppEvents } from '../../src/services/createDeviceAppEvents';
import type { AppServices } from '../../src/services/services';
import { getBrowserRegion } from '../../website/src/services/getBrowserRegion';
import { getBackendPorts, WEBSITE_PORT } from '../backend/ports';

/** Returns the phone's services with a stand-in for each one that a browser lacks. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<AppServices> {
  const deviceName = `silkfold-device-${parameters.get('device') ?? 1}`;
  const photoFiles = await openPreviewPhotoFileStore(deviceName);
  const host = window.location.hostname;
  const ports = getBackendPorts(parameters.get('backend') ?? undefined);
  return {
    ...createPreviewEditorServices(),
    ...createPreviewExportServices({ photoFiles }),
    ...createPreviewImportServices(),
    clientKind: 'phone',
    storage: createPreviewStorage(deviceName),
    photoFiles,
    backend: createEmulatorBackend({ host, ports, appName: deviceName }),
    billing: createUnavailableBilling(),
    appEvents: createDeviceAppEvents(),
    region: getBrowserRegion(),
    // crypto.randomUUID exists only in a secure context, which a LAN address is not.
    createId: () => uuidv4(),
    getTime: () => Date.now(),
    RefreshControl: PreviewRefreshControl,
    playHaptic: () => undefined,
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    appVersion: appConfig.expo.version,
    websiteUrl: `http://${host}:${WEBSITE_PORT}`,
  };
}
