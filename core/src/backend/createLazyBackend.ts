import type { Backend } from './backend';
import { BackendError } from './BackendError';

/** Calls `loadBackend` at the first method call, and again at the next one if it failed. */
export function createLazyBackend(loadBackend: () => Promise<Backend>): Backend {
  let backend: Promise<Backend> | null = null;
  return createDelegatingBackend(() => {
    backend ??= loadBackend().catch((cause: unknown) => {
      backend = null;
      throw new BackendError('unreachable', { cause });
    });
    return backend;
  });
}

/** Forwards each method call to the backend that `getBackend` returns for it. */
export function createDelegatingBackend(getBackend: () => Promise<Backend>): Backend {
  return {
    auth: {
      requestCode: async (email) => (await getBackend()).auth.requestCode(email),
      verifyCode: async (email, code) => (await getBackend()).auth.verifyCode(email, code),
      getCurrentUser: async () => (await getBackend()).auth.getCurrentUser(),
      signOut: async () => (await getBackend()).auth.signOut(),
      deleteAccount: async () => (await getBackend()).auth.deleteAccount(),
    },
    remoteStore: {
      writeDocuments: async (batch) => (await getBackend()).remoteStore.writeDocuments(batch),
      queryDocuments: async (query) => (await getBackend()).remoteStore.queryDocuments(query),
      readServerTime: async (ownerId) => (await getBackend()).remoteStore.readServerTime(ownerId),
      hasAccount: async (ownerId) => (await getBackend()).remoteStore.hasAccount(ownerId),
    },
    mediaStore: {
      put: async (key, bytes) => (await getBackend()).mediaStore.put(key, bytes),
      get: async (key) => (await getBackend()).mediaStore.get(key),
      getUrl: async (key) => (await getBackend()).mediaStore.getUrl(key),
      delete: async (key) => (await getBackend()).mediaStore.delete(key),
    },
    entitlements: {
      readEntitlement: async (ownerId) =>
        (await getBackend()).entitlements.readEntitlement(ownerId),
      claimEntitlement: async (purchaseRef) =>
        (await getBackend()).entitlements.claimEntitlement(purchaseRef),
    },
  };
}
