import { randomUUID } from 'node:crypto';

import { createFakeAppEvents } from './createFakeAppEvents';
import { createFakePhotoFileStore } from './createFakePhotoFileStore';
import { createFakeStorage } from './createFakeStorage';
import { createFakeBilling } from '../../dev/billing/createFakeBilling';

/** Returns the CoreServices of an empty phone in Britain, with no backend. */
export function createFakeCoreServices(overrides = {}) {
  return {
    clientKind: 'phone' as const,
    storage: createFakeStorage(),
    photoFiles: createFakePhotoFileStore(),
    backend: null,
    billing: createFakeBilling(randomUUID),
    appEvents: createFakeAppEvents(),
    region: { locale: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' },
    createId: () => randomUUID(),
    getTime: () => Date.now(),
    ...overrides,
  };
}
