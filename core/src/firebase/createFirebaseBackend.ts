import { callFunction } from './callFunction';
import { createAuthClient } from './createAuthClient';
import { createEntitlementClient } from './createEntitlementClient';
import { createMediaStore } from './createMediaStore';
import { createRemoteStore } from './createRemoteStore';
import type { FirebaseInstances } from './firebaseInstances';
import type { Backend } from '../backend/backend';

/** Imports the Firebase SDKs, so load it through createLazyBackend. */
export function createFirebaseBackend(instances: FirebaseInstances): Backend {
  return {
    auth: createAuthClient(instances),
    remoteStore: createRemoteStore(instances),
    mediaStore: createMediaStore({
      createSignedUrls: (request) => callFunction(instances, 'createSignedUrls', request),
      deleteMedia: (request) => callFunction(instances, 'deleteMedia', request),
    }),
    entitlements: createEntitlementClient(instances),
  };
}
