import { isMissingFile } from './backlog';
import type { SyncContext } from './syncContext';
import { updateEntriesInBatches } from './updateEntriesInBatches';
import type { ScarfEntry, StoredEntry } from '../scarf/schema';

/** Gives `entry` to `ownerId` with its ids and versions intact. A photo without a file cannot be uploaded, and is dropped. */
function assignOwner(entry: ScarfEntry, ownerId: string): ScarfEntry {
  return {
    ...entry,
    scarf: { ...entry.scarf, ownerId, syncState: 'pending' },
    photos: entry.photos
      .filter((photo) => !isMissingFile(photo))
      .map((photo) => ({ ...photo, syncState: 'pending', uploadState: 'local' })),
  };
}

/**
 * Gives another account's `entry` to `ownerId`, whose account may already hold the same ids. It
 * merges as a restored backup does, so a deletion in one account removes nothing from the other.
 */
export function addToAccount(entry: ScarfEntry, ownerId: string): ScarfEntry {
  const { id, scarf, photos } = assignOwner(entry, ownerId);
  const livePhotos = photos.filter((photo) => photo.deletedAt === null);
  // With updatedAt 0, the deletion is superseded by any version that the account holds.
  if (scarf.deletedAt !== null)
    return { id, scarf: { ...scarf, updatedAt: 0 }, photos: livePhotos };
  return {
    id,
    scarf: { ...scarf, isFromBackup: true },
    photos: livePhotos.map((photo) => ({ ...photo, isFromBackup: true })),
  };
}

function isGuestEntry(entry: StoredEntry | null): entry is ScarfEntry {
  return entry?.scarf?.ownerId === null;
}

export async function adoptGuestRecords(context: SyncContext): Promise<void> {
  const guestEntries = context.listBacklogEntries().filter(isGuestEntry);
  const guestIds = guestEntries.map((entry) => entry.id);
  await updateEntriesInBatches(context, guestIds, (entry) =>
    isGuestEntry(entry) ? assignOwner(entry, context.ownerId) : entry,
  );
}
