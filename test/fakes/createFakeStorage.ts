import type { KeyValueStorage } from '@silkfold/core/db/storage';
import { createLock } from '@silkfold/core/utils/createLock';

export interface FakeStorage extends KeyValueStorage {
  /** A null value is reported as unreadable. */
  values: Map<string, string | null>;
  /** The key of every value written, in order. */
  writtenKeys: string[];
  isDiskFull: boolean;
}

export function createFakeStorage(values = new Map<string, string | null>()): FakeStorage {
  const readItem = (key: string) => ({ key, value: values.get(key) ?? null });
  const storage: FakeStorage = {
    values,
    writtenKeys: [],
    isDiskFull: false,
    getItems: async (keys) => keys.filter((key) => values.has(key)).map(readItem),
    async getItemsByPrefix(keyPrefix, onPage) {
      const items = [...values.keys()].filter((key) => key.startsWith(keyPrefix)).map(readItem);
      onPage?.(items);
      return items;
    },
    async setItems(items) {
      if (storage.isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      for (const { key, value } of items) {
        values.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    runExclusive: createLock(),
  };
  return storage;
}
