import { listUnacknowledgedRecords } from './backlog';
import { createRecoveredPhoto, isRecoverablePhoto, mergeEntry } from './merge';
import type { SyncContext } from './syncContext';
import { updateEntriesInBatches } from './updateEntriesInBatches';
import type { TombstoneDocument } from '../backend/documents';
import { deriveRecoveryId } from '../scarf/recoveryId';
import { hasScarf, type ScarfEntry } from '../scarf/schema';
import { compareVersions } from '../scarf/version';

/** Drops the scarves that the server has purged, first recovering those with later local work. */
export async function applyTombstones(
  context: SyncContext,
  tombstones: readonly TombstoneDocument[],
): Promise<void> {
  let remainingTombstones = tombstones;
  while (remainingTombstones.length > 0) {
    const recoverableIds = await dropPurgedEntries(context, remainingTombstones);
    for (const id of recoverableIds) await recoverScarf(context, id);
    // Another device's copy at a recovery id may have been purged as well.
    const recoveryIds = new Set(recoverableIds.map(deriveRecoveryId));
    remainingTombstones = tombstones.filter((tombstone) => recoveryIds.has(tombstone.id));
  }
}

/** Returns the ids of the entries that it kept because they need recovery. */
async function dropPurgedEntries(
  context: SyncContext,
  tombstones: readonly TombstoneDocument[],
): Promise<string[]> {
  const tombstoneById = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
  const recoverableIds: string[] = [];
  await updateEntriesInBatches(context, [...tombstoneById.keys()], (entry, id) => {
    const tombstone = tombstoneById.get(id);
    if (!hasScarf(entry) || !tombstone || !needsRecovery(entry, tombstone)) return null;
    recoverableIds.push(id);
    return entry;
  });
  return recoverableIds;
}

function needsRecovery(entry: ScarfEntry, tombstone: TombstoneDocument): boolean {
  return listUnacknowledgedRecords(entry).some(
    (record) => record.isFromBackup || compareVersions(record, tombstone) > 0,
  );
}

/** Moves the scarf to its recovery id, merging it with a copy that this or another device made earlier. */
async function recoverScarf(context: SyncContext, purgedId: string): Promise<void> {
  const recoveryId = deriveRecoveryId(purgedId);
  // The repository skips an unreadable value, so the move would remove the scarf and write no copy.
  await context.repository.reloadEntries([recoveryId]);
  if (context.repository.store.getState().unreadableIds.includes(recoveryId)) return;

  let recoveredEntry: ScarfEntry | null = null;
  await updateEntriesInBatches(context, [purgedId, recoveryId], (entry, id) => {
    if (id === recoveryId) return entry ? mergeEntry(recoveredEntry, entry) : recoveredEntry;
    recoveredEntry = hasScarf(entry) ? createRecoveredEntry(entry) : null;
    return null;
  });
}

function createRecoveredEntry({ scarf, photos }: ScarfEntry): ScarfEntry {
  const id = deriveRecoveryId(scarf.id);
  return {
    id,
    scarf: { ...scarf, id, syncState: 'pending' },
    photos: photos.filter(isRecoverablePhoto).map(createRecoveredPhoto),
  };
}
