import type { EntryUpdater } from '../db/repository';
import { changeScarf, createEntry } from '../scarf/changes';
import type { ScarfFields } from '../scarf/fields';
import { isActiveEntry } from '../scarf/schema';
import type { Stores } from '../store/createStores';
import { splitIntoBatches } from '../utils/batches';
import { processInTimeSlices, type TaskOptions } from '../utils/timeSlices';

const SCARVES_PER_BATCH = 100;

type WritableStores = Pick<Stores, 'repository' | 'collection'>;

export function addImportedScarves(
  stores: WritableStores,
  fieldsById: ReadonlyMap<string, ScarfFields>,
  taskOptions: TaskOptions,
): Promise<void> {
  const { getChangeContext } = stores.collection.getState();
  let { time: createdAt } = getChangeContext();
  return updateWithProgress(stores, [...fieldsById.keys()], taskOptions, (storedEntry, id) => {
    const fields = fieldsById.get(id);
    if (!fields) return storedEntry;
    // Sort ties go to the newest createdAt, so counting down keeps the spreadsheet's order.
    createdAt -= 1;
    return createEntry(id, fields, [], { ...getChangeContext(), time: createdAt });
  });
}

/** Removes a guest's scarves outright. An owned one may have synced, so it is soft-deleted. */
export function removeImportedScarves(
  stores: WritableStores,
  ids: readonly string[],
  taskOptions: TaskOptions,
): Promise<void> {
  return updateWithProgress(stores, ids, taskOptions, (entry) => {
    if (!isActiveEntry(entry)) return entry;
    const context = stores.collection.getState().getChangeContext();
    return entry.scarf.ownerId === null
      ? null
      : changeScarf(entry, { deletedAt: context.time }, context);
  });
}

function updateWithProgress(
  { repository }: WritableStores,
  ids: readonly string[],
  { signal, onProgress }: TaskOptions,
  updateEntry: EntryUpdater,
): Promise<void> {
  const totalCount = ids.length;
  const batchOptions: TaskOptions = {
    signal,
    onProgress: ({ completedCount: batchCount }) =>
      onProgress?.({
        completedCount: Math.min(totalCount, batchCount * SCARVES_PER_BATCH),
        totalCount,
      }),
  };
  return processInTimeSlices(splitIntoBatches(ids, SCARVES_PER_BATCH), batchOptions, (batchIds) =>
    repository.updateEntries(batchIds, updateEntry),
  );
}
