import { queueMissingFiles } from './missingFiles';
import type { SyncActivity, SyncFailure, SyncProgress } from './syncActivity';
import { createSyncContext, type SessionContext, type SyncContext } from './syncContext';
import { getSyncFailure } from './SyncError';
import { syncRecords } from './syncRecords';
import { transferPhotos } from './transferPhotos';
import { findSignOutReason } from './verifyAccess';
import type { SignOutReason } from '../account/accountStorage';
import { createLock } from '../utils/createLock';

/** Runs the sync of one session. No method rejects. */
export interface SyncRunner {
  /** Resolves when the records have synced. Photo transfers continue in the background. */
  runSync(): Promise<void>;
  /** Like runSync, but also downloads missing files again, and waits for the photo transfers. */
  retryPhotos(): Promise<void>;
  /** Aborts both tasks at their next request or write. */
  stop(): void;
}

interface SyncRunnerOptions {
  sessionContext: SessionContext;
  syncEntitlement: () => Promise<void>;
  endSession: (reason: SignOutReason) => Promise<void>;
  reportActivity: (activity: SyncActivity) => void;
}

interface TaskState {
  isRunning: boolean;
  progress: SyncProgress | null;
  failure: SyncFailure | null;
}

type SyncTask = (context: SyncContext) => Promise<SyncFailure | null>;

export function createSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const recordState: TaskState = { isRunning: false, progress: null, failure: null };
  const photoState: TaskState = { ...recordState };
  let photoRun = Promise.resolve();
  let isFileCheckRequested = false;
  let isStopped = false;

  function updateTaskState(state: TaskState, changes: Partial<TaskState>): void {
    if (isStopped) return;
    Object.assign(state, changes);
    options.reportActivity({
      isSyncingRecords: recordState.isRunning,
      isTransferringPhotos: photoState.isRunning,
      progress: recordState.progress ?? photoState.progress,
      failure: recordState.failure ?? photoState.failure,
    });
  }

  async function handleError(context: SyncContext, error: unknown): Promise<SyncFailure> {
    const signOutReason = isStopped ? null : await findSignOutReason(context, error);
    if (signOutReason === null) return getSyncFailure(error);
    return options.endSession(signOutReason).then(() => getSyncFailure(error), getSyncFailure);
  }

  async function runTask(state: TaskState, task: SyncTask): Promise<void> {
    if (isStopped) return;
    const context = createSyncContext(options.sessionContext, {
      isStopped: () => isStopped,
      reportProgress(progress) {
        if (progress !== state.progress) updateTaskState(state, { progress });
      },
    });
    updateTaskState(state, { isRunning: true });
    const failure = await task(context).catch((error: unknown) => handleError(context, error));
    updateTaskState(state, { isRunning: false, progress: null, failure });
  }

  async function syncPhotos(context: SyncContext): Promise<SyncFailure | null> {
    // The check lists every photo file, which is too slow for each automatic sync.
    if (isFileCheckRequested) {
      isFileCheckRequested = false;
      await queueMissingFiles(context);
    }
    return transferPhotos(context);
  }

  const runPhotoTask = coalesceCalls(() => runTask(photoState, syncPhotos));

  async function runRecordTask(): Promise<void> {
    await runTask(recordState, syncRecords);
    if (recordState.failure !== 'offline') photoRun = runPhotoTask();
  }

  const runSync = coalesceCalls(async () => {
    if (!isStopped) await Promise.all([runRecordTask(), options.syncEntitlement()]);
  });

  return {
    runSync,
    async retryPhotos() {
      isFileCheckRequested = true;
      await runSync();
      await photoRun;
    },
    stop() {
      isStopped = true;
    },
  };
}

/** Runs one instance of `task` at a time. All calls made during a run share one rerun. */
function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createLock();
  let queuedRun: Promise<void> | null = null;
  return () =>
    (queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return task();
    }));
}
