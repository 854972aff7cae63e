import type { KeyValueStorage } from '@silkfold/core/db/storage';
import { createLock } from '@silkfold/core/utils/createLock';

import { createIndexedDbStorage } from '../../website/src/services/createIndexedDbStorage';

/** Stands in for AsyncStorage, whose browser version is limited to the 5 MB of localStorage. */
export function createPreviewStorage(deviceName: string): KeyValueStorage {
  // Web Locks do not exist over plain HTTP, which `npm run dev:lan` uses.
  return { ...createIndexedDbStorage(`${deviceName}-storage`), runExclusive: createLock() };
}
