import { isMissingFile } from './backlog';
import type { SyncContext } from './syncContext';
import { updateEntriesInBatches } from './updateEntriesInBatches';
import type { ScarfEntry, StoredEntry } from '../scarf/schema';

/** Gives `entry` to `ownerId` with its ids and versions intact. A photo without a file cannot be uploaded, and is dropped. */
export function assignOwner(entry: ScarfEntry, ownerId: string): ScarfEntry {
  return {
    ...entry,
    scarf: { ...entry.scarf, ownerId, syncState: 'pending' },
    photos: entry.photos
      .filter((photo) => !isMissingFile(photo))
      .map((photo) => ({ ...photo, syncState: 'pending', uploadState: 'local' })),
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
