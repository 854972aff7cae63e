import type { SyncProgress } from './syncActivity';
import type { AccountContext } from '../account/accountContext';
import {
  getActiveSession,
  isSameSession,
  type AccountStorage,
  type Session,
} from '../account/accountStorage';
import type { Backend } from '../backend/backend';
import type { StoredEntry } from '../scarf/schema';

export interface SessionContext extends AccountContext {
  backend: Backend;
  session: Session;
  /** Lists the entries that have something to push, upload, download or delete. */
  listBacklogEntries: () => StoredEntry[];
}

/** What a sync step may use. Once the session has ended, every write rejects, which aborts the step. */
export interface SyncContext extends Omit<SessionContext, 'storage' | 'accountStorage'> {
  ownerId: string;
  accountStorage: Pick<AccountStorage, 'store' | 'updateAccount'>;
  /** Throws when the session has ended. */
  assertSessionActive: () => void;
  reportProgress: (progress: SyncProgress | null) => void;
}

export function createSyncContext(
  sessionContext: SessionContext,
  { isStopped, reportProgress }: { isStopped: () => boolean } & Pick<SyncContext, 'reportProgress'>,
): SyncContext {
  const { repository, accountStorage, session } = sessionContext;

  function assertSessionActive(): void {
    if (isStopped() || !isSameSession(getActiveSession(accountStorage.store.getState()), session)) {
      throw new Error(`Sync aborted: the session of userId "${session.userId}" has ended`);
    }
  }

  // Another browser tab may have ended the session without this one having been notified yet.
  async function assertStoredSessionActive(): Promise<void> {
    await accountStorage.readAccount();
    assertSessionActive();
  }

  return {
    ...sessionContext,
    ownerId: session.userId,
    repository: {
      ...repository,
      updateEntries: (ids, updateEntry) =>
        repository.updateEntries(ids, updateEntry, assertStoredSessionActive),
    },
    accountStorage: {
      store: accountStorage.store,
      updateAccount: (getChanges) =>
        accountStorage.updateAccount((account) => {
          assertSessionActive();
          return getChanges(account);
        }),
    },
    assertSessionActive,
    reportProgress,
  };
}
