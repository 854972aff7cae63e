import type { BackupPhoto, BackupScarf } from './manifest';
import { mergeBackupScarf } from './mergeBackupScarf';
import type { VerifiedBackup } from './openBackup';
import type { PhotoFileStore } from '../db/storage';
import { createPhotoFileNames } from '../scarf/photos';
import { deriveRecoveryId } from '../scarf/recoveryId';
import { hasScarf, isActiveEntry, type StoredEntry } from '../scarf/schema';
import type { Stores } from '../store/createStores';
import { processInTimeSlices, type TaskOptions } from '../utils/timeSlices';

const SCARVES_PER_BATCH = 50;

export interface RestoreContext {
  stores: Stores;
  photoFiles: PhotoFileStore;
}

/** `deleted`: deleted on the device after the backup. `unreadable`: its stored value is never overwritten. */
type RestoreOutcome = 'added' | 'updated' | 'unchanged' | 'deleted' | 'unreadable';
export type RestoreCounts = Record<RestoreOutcome, number>;

/** Merges `backup` into the collection. Files precede their rows, so an interrupted run can be repeated. */
export async function applyBackup(
  { stores, photoFiles }: RestoreContext,
  backup: VerifiedBackup,
  taskOptions: TaskOptions = {},
): Promise<RestoreCounts> {
  const counts: RestoreCounts = { added: 0, updated: 0, unchanged: 0, deleted: 0, unreadable: 0 };
  const batch: BackupScarf[] = [];
  try {
    await processInTimeSlices(backup.scarves, taskOptions, async (scarf) => {
      for (const photo of scarf.photos) await extractPhoto(photoFiles, backup, photo);
      batch.push(scarf);
      if (batch.length < SCARVES_PER_BATCH && scarf !== backup.scarves.at(-1)) return;
      for (const outcome of await storeScarves(stores, batch.splice(0))) counts[outcome] += 1;
    });
  } finally {
    // The restored records may have tombstones or newer versions that precede the cursor.
    await stores.sync.getState().resetCursor();
  }
  return counts;
}

export function countNewScarves({ stores }: RestoreContext, backup: VerifiedBackup): number {
  const { entries } = stores.repository.store.getState();
  return backup.scarves.filter((scarf) => !hasScarf(entries.get(resolveScarfId(entries, scarf.id))))
    .length;
}

async function extractPhoto(
  photoFiles: PhotoFileStore,
  backup: VerifiedBackup,
  photo: BackupPhoto,
): Promise<void> {
  async function extractFile(entryName: string, fileName: string): Promise<void> {
    if (await photoFiles.getFileInfo(fileName)) return;
    await photoFiles.writeFile(fileName, await backup.readEntry(entryName));
  }

  // File names come from the validated UUID, never from an entry name.
  const { fileName, thumbnailFileName } = createPhotoFileNames(photo.id);
  await extractFile(photo.entryName, fileName);
  await extractFile(photo.thumbnailEntryName, thumbnailFileName);
}

async function storeScarves(
  { repository, collection }: Stores,
  scarves: readonly BackupScarf[],
): Promise<RestoreOutcome[]> {
  const { entries } = repository.store.getState();
  const scarfById = new Map(scarves.map((scarf) => [resolveScarfId(entries, scarf.id), scarf]));
  const ids = [...scarfById.keys()];
  const outcomeById = new Map<string, RestoreOutcome>();
  await repository.updateEntries(ids, (entry, id) => {
    const scarf = scarfById.get(id);
    if (!scarf) return entry;
    const { ownerId } = collection.getState().getChangeContext();
    const mergedEntry = mergeBackupScarf({ id, entry, ownerId }, scarf);
    outcomeById.set(id, getOutcome(entry, mergedEntry));
    return mergedEntry;
  });
  return ids.map((id) => outcomeById.get(id) ?? 'unreadable');
}

/** A sync moves a restored scarf that met a tombstone to its recovery id, where a repeat must find it. */
function resolveScarfId(entries: ReadonlyMap<string, StoredEntry>, id: string): string {
  if (entries.size === 0 || entries.has(id)) return id;
  const recoveryId = deriveRecoveryId(id);
  return entries.has(recoveryId) ? recoveryId : id;
}

function getOutcome(entry: StoredEntry | null, mergedEntry: StoredEntry): RestoreOutcome {
  if (!hasScarf(entry)) return 'added';
  if (!isActiveEntry(mergedEntry)) return 'deleted';
  return mergedEntry === entry ? 'unchanged' : 'updated';
}
