import type { SyncFailure } from './syncActivity';
import { getBackendErrorReason } from '../backend/BackendError';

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
