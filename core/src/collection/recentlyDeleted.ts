import { formatCount } from '../content/counts';
import type { EntryChanges } from '../db/repository';
import type { Scarf, ScarfEntry, StoredEntry } from '../scarf/schema';

export const RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;

export type DeletedEntry = ScarfEntry & { scarf: Scarf & { deletedAt: number } };

export function isDeletedEntry(entry: StoredEntry | null): entry is DeletedEntry {
  return typeof entry?.scarf?.deletedAt === 'number';
}

/** Applies `changes` to the list of soft-deleted entries, which has the most recently deleted first. */
export function updateDeletedEntries(
  deletedEntries: readonly DeletedEntry[],
  changes: EntryChanges,
): DeletedEntry[] {
  return deletedEntries
    .filter((entry) => !changes.has(entry.id))
    .concat([...changes.values()].filter(isDeletedEntry))
    .sort((left, right) => right.scarf.deletedAt - left.scarf.deletedAt);
}

/** An owned scarf can remain after RETENTION_MS, which the server counts from when the deletion synced. */
export function formatRemainingRetention(deletedAt: number, time: number): string {
  const dayCount = Math.min(RETENTION_DAYS, Math.ceil((deletedAt + RETENTION_MS - time) / DAY_MS));
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Leaving soon';
}

/** Only a scarf that never had an owner is purged by the device's clock. The others wait for a tombstone. */
export function isExpiredGuestEntry(entry: StoredEntry | null, time: number): boolean {
  return (
    isDeletedEntry(entry) &&
    entry.scarf.ownerId === null &&
    time - entry.scarf.deletedAt >= RETENTION_MS
  );
}
