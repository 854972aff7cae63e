import { describeEntries } from '../content/collection';
import type { ScarfStatus } from '../scarf/fields';
import { STATUS_LABELS } from '../scarf/labels';
import type { ScarfEntry } from '../scarf/schema';
import type { CollectionState } from '../store/collectionStore';

/** A stored change, with the text of its toast. */
export interface UndoableChange {
  message: string;
  /** Rejects when storage fails. */
  undoChange: () => Promise<void>;
}

export async function deleteWithUndo(
  { deleteScarves, restoreScarves }: CollectionState,
  entries: readonly ScarfEntry[],
): Promise<UndoableChange> {
  const ids = entries.map((entry) => entry.id);
  await deleteScarves(ids);
  return { message: `${describeEntries(entries)} deleted`, undoChange: () => restoreScarves(ids) };
}

/** Undoing it gives each scarf its own previous status. */
export async function setStatusWithUndo(
  { setStatuses }: CollectionState,
  entries: readonly ScarfEntry[],
  status: ScarfStatus,
): Promise<UndoableChange> {
  const previousStatusById = new Map(entries.map(({ id, scarf }) => [id, scarf.status]));
  await setStatuses(new Map(entries.map(({ id }) => [id, status])));
  return {
    message: `${describeEntries(entries)} marked ${STATUS_LABELS[status]}`,
    undoChange: () => setStatuses(previousStatusById),
  };
}
