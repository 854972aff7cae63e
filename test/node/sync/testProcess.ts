import { createStores } from '@silkfold/core';

/**
 * One run of the app on `services`. Once it is killed, each of its calls to storage, files or the
 * backend rejects, so its unfinished work has no further effect.
 */
export function createTestProcess(services) {
  const { storage, photoFiles, backend } = services;
  let remainingWriteCount = Infinity;
  let stopBackgroundTasks = () => {};

  function assertAlive() {
    if (remainingWriteCount <= 0) throw new Error('The process was killed');
  }

  function guardMethods(service) {
    return new Proxy(service, {
      get:
        (_, methodName) =>
        async (...parameters) => {
          assertAlive();
          return service[methodName](...parameters);
        },
    });
  }

  /** Storage writes each value atomically, so a kill can fall between any two of them. */
  async function writeSeparately(values, writeBatch) {
    for (const value of values) {
      assertAlive();
      await writeBatch([value]);
      remainingWriteCount -= 1;
    }
  }

  const stores = createStores({
    ...services,
    storage: guardMethods({
      ...storage,
      setItems: (items) => writeSeparately(items, storage.setItems),
      removeItems: (keys) => writeSeparately(keys, storage.removeItems),
    }),
    photoFiles: guardMethods(photoFiles),
    backend: {
      auth: guardMethods(backend.auth),
      remoteStore: guardMethods(backend.remoteStore),
      mediaStore: guardMethods(backend.mediaStore),
      entitlements: guardMethods(backend.entitlements),
    },
  });

  return {
    stores,
    isAlive: () => remainingWriteCount > 0,
    startBackgroundTasks() {
      stopBackgroundTasks = stores.startBackgroundTasks();
      return stopBackgroundTasks;
    },
    killAfterWrites(writeCount) {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
    kill() {
      remainingWriteCount = 0;
      stopBackgroundTasks();
      // Without a user, a request that fails later starts no retry timer.
      stores.entitlement.getState().setSignedInUser(null);
    },
  };
}
