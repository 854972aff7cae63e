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
