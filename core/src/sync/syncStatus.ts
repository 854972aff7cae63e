import { hasRefusedRecord, hasUnacknowledgedRecord, needsUpload } from './backlog';
import type { SyncActivity, SyncFailure, SyncProgress } from './syncActivity';
import { formatShortSyncTime, type TimeContext } from './syncText';
import { formatCount, formatNumber, formatScarfCount } from '../content/counts';
import type { ScarfEntry } from '../scarf/schema';
import type { AccountState } from '../store/accountStore';
import type { SyncState } from '../store/syncStore';

export interface SyncStatus {
  text: string;
  tone: 'local' | 'syncing' | 'synced' | 'offline' | 'attention';
}

const LOCAL_STATUS: SyncStatus = { text: 'On this device', tone: 'local' };
const WAITING_STATUS: SyncStatus = { text: 'Waiting to sync', tone: 'syncing' };
const OFFLINE_STATUS: SyncStatus = {
  text: 'Offline — changes saved on this device',
  tone: 'offline',
};

const FAILURE_STATUSES: Record<SyncFailure, SyncStatus> = {
  offline: OFFLINE_STATUS,
  refused: OFFLINE_STATUS,
  'storage-failed': { text: 'Check storage', tone: 'attention' },
  'update-required': { text: 'Update to sync', tone: 'attention' },
  'invalid-document': { text: 'Not all synced', tone: 'attention' },
  'transfer-failed': { text: 'Photos waiting', tone: 'attention' },
  'photo-file-missing': { text: 'Photo missing', tone: 'attention' },
};

function formatProgress({ step, completedCount, totalCount }: SyncProgress): string {
  if (totalCount === null) return `Syncing ${formatScarfCount(completedCount)}`;
  const fraction = `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
  if (step === 'push') return `Scarves ${fraction}`;
  return step === 'download-thumbnails' ? `Previews ${fraction}` : `Photos ${fraction}`;
}

/** Returns what the sync pill shows. */
export function getSyncStatus(
  account: Pick<AccountState, 'session' | 'signOutReason' | 'ownerConflict'>,
  sync: SyncActivity & Pick<SyncState, 'lastSyncAt' | 'unsyncedScarfCount'>,
  timeContext: TimeContext,
): SyncStatus {
  const { session, signOutReason, ownerConflict } = account;
  if (ownerConflict !== null) return { text: 'Finish signing in', tone: 'attention' };
  if (signOutReason === 'expired') return { text: 'Sign in again', tone: 'attention' };
  if (signOutReason === 'account-deleted') return { text: 'Account deleted', tone: 'attention' };
  if (session === null) return LOCAL_STATUS;
  if (sync.progress !== null) return { text: formatProgress(sync.progress), tone: 'syncing' };
  // A failure stays shown during a retry, so that the pill does not change with each attempt.
  if (sync.failure !== null) return FAILURE_STATUSES[sync.failure];
  if (sync.isSyncingRecords || sync.isTransferringPhotos) {
    return { text: 'Syncing…', tone: 'syncing' };
  }
  if (sync.lastSyncAt === null || sync.unsyncedScarfCount > 0) return WAITING_STATUS;
  return { text: `Synced ${formatShortSyncTime(sync.lastSyncAt, timeContext)}`, tone: 'synced' };
}

/** Returns what Detail shows about one scarf. The tone `attention` calls for a Retry action. */
export function getScarfSyncStatus(entry: ScarfEntry, isSignedIn: boolean): SyncStatus {
  if (!isSignedIn) return LOCAL_STATUS;
  const uploads = entry.photos.filter(needsUpload);
  const failedCount = uploads.filter((photo) => photo.uploadState === 'failed').length;
  if (hasRefusedRecord(entry)) return { text: 'Couldn’t sync', tone: 'attention' };
  if (failedCount > 0) {
    return { text: `${formatCount(failedCount, 'photo')} didn’t upload`, tone: 'attention' };
  }
  if (hasUnacknowledgedRecord(entry)) return WAITING_STATUS;
  if (uploads.length > 0) return { text: 'Uploading photos', tone: 'syncing' };
  return { text: 'Synced', tone: 'synced' };
}
