import { getBackendErrorReason } from '../backend/BackendError';

export type SyncFailure =
  | 'offline'
  | 'refused'
  | 'storage-failed'
  | 'update-required'
  | 'invalid-document'
  | 'transfer-failed'
  | 'photo-file-missing';

export interface SyncProgress {
  step: 'push' | 'pull' | 'upload' | 'download-thumbnails' | 'download';
  completedCount: number;
  /** Null during a pull, whose size is unknown until its last page. */
  totalCount: number | null;
}

export interface SyncActivity {
  isSyncingRecords: boolean;
  isTransferringPhotos: boolean;
  progress: SyncProgress | null;
  /** Why the last attempt failed. It stays set until an attempt succeeds. */
  failure: SyncFailure | null;
}

export const IDLE_ACTIVITY: SyncActivity = {
  isSyncingRecords: false,
  isTransferringPhotos: false,
  progress: null,
  failure: null,
};

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SyncError) return error.failure;
  const reason = getBackendErrorReason(error);
  // The backend rejects only with BackendError, which leaves storage and photo files.
  if (reason === null) return 'storage-failed';
  return reason === 'unreachable' ? 'offline' : 'refused';
}
