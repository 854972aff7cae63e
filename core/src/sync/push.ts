import {
  hasRefusedRecord,
  hasUnacknowledgedRecord,
  isUnacknowledged,
  listUnacknowledgedRecords,
} from './backlog';
import { toPendingPhotoDocuments, toScarfDocument } from './documentMapping';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { verifyAccount } from './verifyAccess';
import { createCursor } from '../account/accountStorage';
import { getBackendErrorReason } from '../backend/BackendError';
import { hasScarf, type Photo, type Scarf, type ScarfEntry } from '../scarf/schema';

// With this size, a first sync of 5,000 scarves takes under 220 requests, its pull included.
const MAX_DOCUMENTS_PER_BATCH = 26;

/** Pushes in batches, and returns the ids of the scarves that must be retried one at a time. */
export async function pushPendingRecords(context: SyncContext): Promise<string[]> {
  const entries = listPendingEntries(context);
  // A scarf that was refused before would make the server refuse its whole batch again.
  const previouslyRefusedEntries = entries.filter(hasRefusedRecord);
  const batches = splitByDocumentCount(entries.filter((entry) => !hasRefusedRecord(entry)));
  const totalCount = entries.length - previouslyRefusedEntries.length;
  const refusedEntries: ScarfEntry[] = [];
  let completedCount = 0;
  for (const batch of batches) {
    if (batches.length > 1) context.reportProgress({ step: 'push', completedCount, totalCount });
    if (!(await pushEntries(context, batch))) {
      if (refusedEntries.length === 0) await verifyAccount(context);
      refusedEntries.push(...batch);
    }
    completedCount += batch.length;
  }
  context.reportProgress(null);
  return [...refusedEntries, ...previouslyRefusedEntries].map((entry) => entry.id);
}

/** Pushes each of `refusedIds` that the pull left pending in a batch of its own. */
export async function retryRefusedScarves(
  context: SyncContext,
  refusedIds: readonly string[],
): Promise<SyncFailure | null> {
  if (refusedIds.length === 0) return null;
  const ids = new Set(refusedIds);
  const listRefusedEntries = (): ScarfEntry[] =>
    listPendingEntries(context).filter((entry) => ids.has(entry.id));
  // The server also refuses an outdated copy in memory, of a scarf that another tab has pushed since.
  await context.repository.reloadEntries(listRefusedEntries().map((entry) => entry.id));
  let failure: SyncFailure | null = null;
  for (const entry of listRefusedEntries()) {
    if (await pushEntries(context, [entry])) continue;
    failure = 'refused';
    // The cause may be a tombstone older than the cursor, so the next pull reads everything once.
    if (!hasRefusedRecord(entry)) {
      await context.accountStorage.updateAccount(() => ({
        cursor: createCursor(context.createId()),
      }));
    }
    await storePushResult(context, [entry], 'error');
  }
  // A scarf that a tombstone refused may now be pending under a recovery id.
  await pushPendingRecords(context);
  return failure;
}

function listPendingEntries(context: SyncContext): ScarfEntry[] {
  return context
    .listBacklogEntries()
    .filter(hasScarf)
    .filter((entry) => entry.scarf.ownerId === context.ownerId && hasUnacknowledgedRecord(entry));
}

/** A scarf is never split from its photos, so that a tombstone refuses them together. */
function splitByDocumentCount(entries: readonly ScarfEntry[]): ScarfEntry[][] {
  const batches: ScarfEntry[][] = [];
  let batch: ScarfEntry[] = [];
  let remainingCapacity = 0;
  for (const entry of entries) {
    const documentCount = 1 + entry.photos.filter(isUnacknowledged).length;
    if (documentCount > remainingCapacity) {
      batch = [];
      batches.push(batch);
      remainingCapacity = MAX_DOCUMENTS_PER_BATCH;
    }
    batch.push(entry);
    remainingCapacity -= documentCount;
  }
  return batches;
}

/** Writes `entries` atomically. Returns false when the rules refuse them. */
async function pushEntries(context: SyncContext, entries: readonly ScarfEntry[]): Promise<boolean> {
  const { backend, ownerId } = context;
  context.assertSessionActive();
  try {
    await backend.remoteStore.writeDocuments({
      scarves: entries.map((entry) => toScarfDocument(entry, ownerId)),
      photos: entries.flatMap((entry) => toPendingPhotoDocuments(entry, ownerId)),
    });
  } catch (error) {
    if (getBackendErrorReason(error) === 'permission-denied') return false;
    throw error;
  }
  await storePushResult(context, entries, 'synced');
  return true;
}

/** Sets `syncState` on the records of `sentEntries`, except those edited since they were sent. */
function storePushResult(
  { repository }: SyncContext,
  sentEntries: readonly ScarfEntry[],
  syncState: 'synced' | 'error',
): Promise<void> {
  const sentRevisionIds = new Map(
    sentEntries.flatMap(listUnacknowledgedRecords).map(({ id, revisionId }) => [id, revisionId]),
  );

  function updateRecord<SyncedRecord extends Scarf | Photo>(record: SyncedRecord): SyncedRecord {
    if (sentRevisionIds.get(record.id) !== record.revisionId) return record;
    const updatedRecord = { ...record, syncState };
    if (syncState === 'synced') delete updatedRecord.isFromBackup;
    return updatedRecord;
  }

  return repository.updateEntries(
    sentEntries.map((entry) => entry.id),
    (entry) =>
      hasScarf(entry)
        ? { ...entry, scarf: updateRecord(entry.scarf), photos: entry.photos.map(updateRecord) }
        : entry,
  );
}
