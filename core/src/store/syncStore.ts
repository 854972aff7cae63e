import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountState } from './accountStore';
import type { AccountContext } from '../account/accountContext';
import { createCursor } from '../account/accountStorage';
import { endSession } from '../account/session';
import { EMPTY_BACKLOG, type Backlog } from '../sync/backlog';
import { createSyncRunner, type SyncRunner } from '../sync/createSyncRunner';
import { IDLE_ACTIVITY, type SyncActivity } from '../sync/syncActivity';
import { trackBacklog } from '../sync/trackBacklog';

/** Without a session the actions do nothing. A failed sync sets `failure` and does not reject. */
export interface SyncState extends SyncActivity, Backlog {
  /** Null until the session's first pull has finished. */
  lastSyncAt: number | null;
  /** Resolves when the records have synced. Photo transfers continue in the background. */
  syncNow: () => Promise<void>;
  /** Syncs, downloads missing files again, and resolves when the photo transfers have ended too. */
  retryPhotos: () => Promise<void>;
  /** Starts a sync that pulls every document, as a backup restore requires. Rejects when storage fails. */
  resetCursor: () => Promise<void>;
  abortSync: () => void;
}

interface SyncStoreOptions {
  account: StoreApi<AccountState>;
  syncEntitlement: () => Promise<void>;
}

export function createSyncStore(
  context: AccountContext,
  { account, syncEntitlement }: SyncStoreOptions,
): StoreApi<SyncState> {
  const { backend, repository, accountStorage, createId } = context;
  const listBacklogEntries = trackBacklog(repository, (backlog) => store.setState(backlog));
  let runner: SyncRunner | null = null;

  function getRunner(): SyncRunner | null {
    const { session } = account.getState();
    if (backend === null || session === null) return null;
    return (runner ??= createSyncRunner({
      sessionContext: { ...context, backend, session, listBacklogEntries },
      syncEntitlement,
      endSession: (reason) => endSession(context, session, reason),
      reportActivity: (activity) => store.setState(activity),
    }));
  }

  function abortSync(): void {
    runner?.stop();
    runner = null;
    store.setState(IDLE_ACTIVITY);
  }

  async function syncNow(): Promise<void> {
    await getRunner()?.runSync();
  }

  async function retryPhotos(): Promise<void> {
    await getRunner()?.retryPhotos();
  }

  const store = createStore<SyncState>(() => ({
    ...IDLE_ACTIVITY,
    ...EMPTY_BACKLOG,
    lastSyncAt: null,
    syncNow,
    retryPhotos,
    async resetCursor() {
      // Without a session there is nothing to store, because each sign-in resets the cursor.
      await accountStorage.updateAccount(
        ({ session }) => session && { cursor: createCursor(createId()) },
      );
      void syncNow();
    },
    abortSync,
  }));

  account.subscribe((state, previousState) => {
    if (state.session !== previousState.session) abortSync();
  });
  accountStorage.store.subscribe(({ lastSyncAt }) => store.setState({ lastSyncAt }));
  return store;
}
