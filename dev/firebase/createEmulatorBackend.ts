import type { Backend } from '@silkfold/core/backend/backend';
import { BackendError } from '@silkfold/core/backend/BackendError';
import {
  createDelegatingBackend,
  createLazyBackend,
} from '@silkfold/core/backend/createLazyBackend';

import { connectToEmulators, type EmulatorOptions } from './connectToEmulators';
import { devSwitches } from '../controls/devSwitches';

/** Returns the real adapters on the emulators. They connect at the first call, and fail while devSwitches.isOffline is true. */
export function createEmulatorBackend(options: EmulatorOptions): Backend {
  const backend = createLazyBackend(async () => connectToEmulators(options));
  const switchedBackend = createDelegatingBackend(async () => {
    if (devSwitches.getState().isOffline) throw new BackendError('unreachable');
    return backend;
  });
  // These two need no connection.
  const { getCurrentUser, signOut } = backend.auth;
  return { ...switchedBackend, auth: { ...switchedBackend.auth, getCurrentUser, signOut } };
}
