import { RefreshControl } from 'react-native';

import { createFakeCoreServices } from './createFakeCoreServices';
import { createFakeEditorServices } from './createFakeEditorServices';
import { createFakeExportServices } from './createFakeExportServices';
import { createFakeImportServices } from './createFakeImportServices';

/** Returns the AppServices of a freshly installed app. */
export function createFakeAppServices(overrides = {}) {
  const coreServices = createFakeCoreServices(overrides);
  return {
    ...coreServices,
    ...createFakeEditorServices(),
    ...createFakeExportServices(),
    ...createFakeImportServices(),
    RefreshControl,
    playHaptic: jest.fn(),
    setNativeAppearance: jest.fn(),
    appVersion: '1.2.3',
    websiteUrl: 'https://silkfold.example',
    ...overrides,
  };
}
