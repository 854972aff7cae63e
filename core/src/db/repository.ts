import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageItem } from './storage';
import { parseStorageItem, serializeValue } from './storedValue';
import { storedEntrySchema, type StoredEntry } from '../scarf/schema';

export const ENTRY_KEY_PREFIX = 'scarf:';

/** Entries by scarf id; null marks a removal. */
export type EntryChanges = ReadonlyMap<string, StoredEntry | null>;

/** Returns the entry to store, `entry` itself to write nothing, or null to remove it. */
export type EntryUpdater = (entry: StoredEntry | null, id: string) => StoredEntry | null;

export interface RepositoryState {
  /**
   * Every readable stored entry, deleted scarves included. The map is updated in place, so that a
   * write costs the same at any size; a selector must return its values, never the map itself.
   */
  entries: ReadonlyMap<string, StoredEntry>;
  /** Ids whose stored value could not be read. Such a value is never overwritten. */
  unreadableIds: readonly string[];
  /** The difference from the previous state, for subscribers that update incrementally. */
  changes: EntryChanges;
  /** The entries that `changes` replaced or removed. */
  previousEntries: ReadonlyMap<string, StoredEntry>;
}

export interface ScarfRepository {
  /** Mirrors storage. It changes only after a write has succeeded. */
  store: StoreApi<RepositoryState>;
  loadEntries(): Promise<void>;
  /** Reads `ids` again after another browser tab has written them. */
  reloadEntries(ids: readonly string[]): Promise<void>;
  /**
   * Reads, updates and writes `ids` under the storage lock. Unreadable values are skipped.
   * `checkPrecondition` runs under the lock first, and its rejection cancels the update.
   */
  updateEntries(
    ids: readonly string[],
    updateEntry: EntryUpdater,
    checkPrecondition?: () => Promise<void>,
  ): Promise<void>;
}

interface ParsedItems {
  entries: Map<string, StoredEntry>;
  unreadableIds: string[];
}

export function createScarfRepository(storage: KeyValueStorage): ScarfRepository {
  const entryById = new Map<string, StoredEntry>();
  const store = createStore<RepositoryState>(() => ({
    entries: entryById,
    unreadableIds: [],
    changes: new Map(),
    previousEntries: new Map(),
  }));

  function publishChanges(changes: EntryChanges, newUnreadableIds: readonly string[]): void {
    if (changes.size === 0 && newUnreadableIds.length === 0) return;
    const previousEntries = new Map<string, StoredEntry>();
    changes.forEach((entry, id) => {
      const previousEntry = entryById.get(id);
      if (previousEntry) previousEntries.set(id, previousEntry);
      if (entry) entryById.set(id, entry);
      else entryById.delete(id);
    });
    const remainingUnreadableIds = store.getState().unreadableIds.filter((id) => !changes.has(id));
    store.setState({
      changes,
      previousEntries,
      unreadableIds: [...new Set([...remainingUnreadableIds, ...newUnreadableIds])],
    });
  }

  async function readEntries(ids: readonly string[]): Promise<ParsedItems> {
    const parsedItems: ParsedItems = { entries: new Map(), unreadableIds: [] };
    addItems(parsedItems, await storage.getItems(ids.map(getEntryKey)));
    return parsedItems;
  }

  async function publishStoredEntries(ids: readonly string[]): Promise<void> {
    const { entries, unreadableIds } = await readEntries(ids);
    publishChanges(new Map(ids.map((id) => [id, entries.get(id) ?? null])), unreadableIds);
  }

  async function writeChanges(changes: EntryChanges): Promise<void> {
    const items: { key: string; value: string }[] = [];
    const removedKeys: string[] = [];
    for (const [id, entry] of changes) {
      if (entry) items.push({ key: getEntryKey(id), value: serializeValue(entry) });
      else removedKeys.push(getEntryKey(id));
    }
    try {
      // Writes precede removals, so an interrupted move to a new id loses nothing.
      if (items.length > 0) await storage.setItems(items);
      if (removedKeys.length > 0) await storage.removeItems(removedKeys);
    } catch (error) {
      // Part of a failed batch may have been written.
      if (changes.size > 1) await publishStoredEntries([...changes.keys()]);
      throw error;
    }
  }

  return {
    store,
    loadEntries: () =>
      storage.runExclusive(async () => {
        const parsedItems: ParsedItems = { entries: new Map(), unreadableIds: [] };
        await storage.getItemsByPrefix(ENTRY_KEY_PREFIX, (items) => addItems(parsedItems, items));
        publishChanges(parsedItems.entries, parsedItems.unreadableIds);
      }),
    reloadEntries: (ids) => storage.runExclusive(() => publishStoredEntries(ids)),
    updateEntries: (ids, updateEntry, checkPrecondition) =>
      storage.runExclusive(async () => {
        await checkPrecondition?.();
        const { entries, unreadableIds } = await readEntries(ids);
        const changes = new Map<string, StoredEntry | null>();
        for (const id of ids) {
          if (unreadableIds.includes(id)) continue;
          const storedEntry = entries.get(id) ?? null;
          const updatedEntry = updateEntry(storedEntry, id);
          if (updatedEntry !== storedEntry) changes.set(id, updatedEntry);
        }
        await writeChanges(changes);
        publishChanges(changes, unreadableIds);
      }),
  };
}

function getEntryKey(id: string): string {
  return ENTRY_KEY_PREFIX + id;
}

function addItems(parsedItems: ParsedItems, items: readonly StorageItem[]): void {
  for (const item of items) {
    const id = item.key.slice(ENTRY_KEY_PREFIX.length);
    try {
      parsedItems.entries.set(id, parseStorageItem(item, storedEntrySchema));
    } catch {
      parsedItems.unreadableIds.push(id);
    }
  }
}
