import type { StoreApi } from 'zustand/vanilla';

import { hasNewRevision } from './backlog';
import type { SyncFailure } from './syncActivity';
import { getRetryDelayMs } from '../backend/retryDelay';
import type { ScarfRepository } from '../db/repository';
import type { AppEvents } from '../services';
import type { AccountState } from '../store/accountStore';
import type { SyncState } from '../store/syncStore';

// Long enough for the screen change after a save to finish, and for a burst of edits to share a sync.
export const LOCAL_CHANGE_DELAY_MS = 1_500;

// These failures are not transient, so they start no retry timer.
const PERMANENT_FAILURES: readonly SyncFailure[] = ['update-required', 'invalid-document'];

interface ScheduleOptions {
  account: StoreApi<AccountState>;
  sync: StoreApi<SyncState>;
  repository: ScarfRepository;
  appEvents: AppEvents;
}

/** Syncs now, on resume, after local changes and after failures. Returns the function that stops it. */
export function scheduleSync(options: ScheduleOptions): () => void {
  const { sync, appEvents } = options;
  const requestSync = (): void => void sync.getState().syncNow();
  const stopFunctions = [
    appEvents.subscribeToResume(requestSync),
    syncAfterLocalChanges(options, requestSync),
    retryAfterFailures(options, requestSync),
    sync.getState().abortSync,
  ];
  requestSync();
  return () => stopFunctions.forEach((stop) => stop());
}

function syncAfterLocalChanges(
  { account, repository }: ScheduleOptions,
  requestSync: () => void,
): () => void {
  const timer = createTimer(requestSync);
  const unsubscribe = repository.store.subscribe(({ changes, previousEntries }) => {
    if (timer.isPending() || account.getState().session === null) return;
    const hasLocalChange = [...changes.values()].some(
      (entry) => entry !== null && hasNewRevision(entry, previousEntries.get(entry.id)),
    );
    if (hasLocalChange) timer.start(LOCAL_CHANGE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    timer.cancel();
  };
}

function retryAfterFailures({ sync }: ScheduleOptions, requestSync: () => void): () => void {
  const timer = createTimer(requestSync);
  let failureCount = 0;
  const unsubscribe = sync.subscribe((state, previousState) => {
    const hasTaskEnded =
      (previousState.isSyncingRecords && !state.isSyncingRecords) ||
      (previousState.isTransferringPhotos && !state.isTransferringPhotos);
    if (state.failure === null) {
      failureCount = 0;
      timer.cancel();
    } else if (hasTaskEnded && !timer.isPending() && !PERMANENT_FAILURES.includes(state.failure)) {
      failureCount += 1;
      timer.start(getRetryDelayMs(failureCount));
    }
  });
  return () => {
    unsubscribe();
    timer.cancel();
  };
}

interface Timer {
  start(delayMs: number): void;
  cancel(): void;
  isPending(): boolean;
}

function createTimer(onTimeout: () => void): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    start(delayMs) {
      timeoutId = setTimeout(() => {
        timeoutId = undefined;
        onTimeout();
      }, delayMs);
    },
    cancel() {
      clearTimeout(timeoutId);
      timeoutId = undefined;
    },
    isPending: () => timeoutId !== undefined,
  };
}
