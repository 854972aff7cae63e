import type { Photo, Scarf, StoredEntry } from '../scarf/schema';

/** What remains to be synced. It is derived from the entries; no queue is stored. */
export interface Backlog {
  /** Scarves with a record that the server has not acknowledged. */
  pendingScarfCount: number;
  /** Photos whose files have not been uploaded. */
  pendingPhotoCount: number;
  /** Scarves with an unacknowledged record or a photo to upload. */
  unsyncedScarfCount: number;
  /** Photos whose full image is not on the device. */
  missingPhotoCount: number;
}

export const EMPTY_BACKLOG: Backlog = {
  pendingScarfCount: 0,
  pendingPhotoCount: 0,
  unsyncedScarfCount: 0,
  missingPhotoCount: 0,
};

export function isUnacknowledged(record: Scarf | Photo): boolean {
  return record.syncState !== 'synced';
}

export function hasUnacknowledgedRecord({ scarf, photos }: StoredEntry): boolean {
  return (scarf !== null && isUnacknowledged(scarf)) || photos.some(isUnacknowledged);
}

export function listUnacknowledgedRecords({ scarf, photos }: StoredEntry): (Scarf | Photo)[] {
  return (scarf ? [scarf, ...photos] : photos).filter(isUnacknowledged);
}

export function hasRefusedRecord(entry: StoredEntry): boolean {
  return listUnacknowledgedRecords(entry).some((record) => record.syncState === 'error');
}

export function needsUpload(photo: Photo): boolean {
  return photo.deletedAt === null && photo.fileName !== null && photo.uploadState !== 'uploaded';
}

export function isUnsyncedEntry(entry: StoredEntry): boolean {
  return hasUnacknowledgedRecord(entry) || entry.photos.some(needsUpload);
}

export function isMissingFile(photo: Photo): boolean {
  return photo.deletedAt === null && photo.fileName === null;
}

/** Returns `backlog` with the counts of `entries` added, or subtracted when `sign` is -1. */
export function addToBacklog(
  backlog: Backlog,
  entries: readonly StoredEntry[],
  sign: 1 | -1 = 1,
): Backlog {
  const total = { ...backlog };
  for (const entry of entries) {
    if (hasUnacknowledgedRecord(entry)) total.pendingScarfCount += sign;
    if (isUnsyncedEntry(entry)) total.unsyncedScarfCount += sign;
    for (const photo of entry.photos) {
      if (needsUpload(photo)) total.pendingPhotoCount += sign;
      if (isMissingFile(photo)) total.missingPhotoCount += sign;
    }
  }
  return total;
}

/** True when `entry` has an unacknowledged revision that `previousEntry` lacked. */
export function hasNewRevision(entry: StoredEntry, previousEntry?: StoredEntry): boolean {
  const previousRecords = previousEntry ? listUnacknowledgedRecords(previousEntry) : [];
  return listUnacknowledgedRecords(entry).some(
    ({ id, revisionId }) =>
      !previousRecords.some((record) => record.id === id && record.revisionId === revisionId),
  );
}
