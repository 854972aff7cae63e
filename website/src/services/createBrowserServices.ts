import type { Backend } from '@silkfold/core/backend/backend';
import { createUnavailableBilling } from '@silkfold/core/premium/billing';
import type { CoreServices } from '@silkfold/core/services';

import { browserAppEvents } from './browserAppEvents';
import { createIndexedDbPhotoFiles } from './createIndexedDbPhotoFiles';
import { createIndexedDbStorage, type SharedStorage } from './createIndexedDbStorage';
import { createPhotoLoader, type PhotoLoader } from './createPhotoLoader';
import { getBrowserRegion } from './getBrowserRegion';

export interface WebsiteServices extends CoreServices {
  storage: SharedStorage;
  photoLoader: PhotoLoader;
}

export function createBrowserServices(backend: Backend): WebsiteServices {
  const photoFiles = createIndexedDbPhotoFiles('silkfold-photos');
  const downloadCache = createIndexedDbPhotoFiles('silkfold-downloads');
  return {
    clientKind: 'website',
    storage: createIndexedDbStorage('silkfold'),
    photoFiles,
    photoLoader: createPhotoLoader({ photoFiles, downloadCache, mediaStore: backend.mediaStore }),
    backend,
    billing: createUnavailableBilling(),
    appEvents: browserAppEvents,
    region: getBrowserRegion(),
    createId: () => crypto.randomUUID(),
    getTime: () => Date.now(),
  };
}
