import type { Stores } from '@silkfold/core/store/createStores';

import type { WebsiteServices } from './createBrowserServices';

/** Loads `stores` and keeps them synchronised with the other tabs for the lifetime of the page. */
export async function startStores(
  stores: Stores,
  { storage, photoLoader }: WebsiteServices,
): Promise<void> {
  storage.subscribeToChanges((keys) => stores.reloadKeys(keys).catch(reportError));
  // A page in the back/forward cache receives no messages, so it may have missed a sign-out.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) window.location.reload();
  });
  await stores.loadState();
  stores.startBackgroundTasks();

  function clearPhotosIfSignedOut(): void {
    if (stores.account.getState().session === null) photoLoader.clearCache().catch(reportError);
  }
  clearPhotosIfSignedOut();
  stores.account.subscribe(clearPhotosIfSignedOut);

  // A change that is about to be sent would otherwise reach the phone only after the next visit.
  window.addEventListener('beforeunload', (event) => {
    const { unsyncedScarfCount, failure } = stores.sync.getState();
    const isSignedIn = stores.account.getState().session !== null;
    if (isSignedIn && unsyncedScarfCount > 0 && failure === null) event.preventDefault();
  });
}
