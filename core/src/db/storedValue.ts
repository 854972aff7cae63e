import * as v from 'valibot';

import type { KeyValueStorage, StorageItem } from './storage';
import { SCHEMA_VERSION } from '../scarf/schema';

export function serializeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Throws when the item is unreadable, has another schemaVersion or does not match `schema`. */
export function parseStorageItem<Data>(
  { key, value }: StorageItem,
  schema: v.GenericSchema<unknown, Data>,
): Data {
  if (value === null) throw new Error(`Storage failed to read key "${key}"`);
  const { schemaVersion, data } = JSON.parse(value) as { schemaVersion: unknown; data: unknown };
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(
      `Unsupported schemaVersion ${String(schemaVersion)} at key "${key}"; expected ${SCHEMA_VERSION}`,
    );
  }
  return v.parse(schema, data);
}

/** One versioned, validated value under a fixed key. */
export interface StoredValue<Data> {
  /** Returns null when the key is absent, and rejects when its value is unreadable. */
  read(): Promise<Data | null>;
  write(data: Data): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): StoredValue<Data> {
  return {
    async read() {
      const [item] = await storage.getItems([key]);
      return item ? parseStorageItem(item, schema) : null;
    },
    write: (data) => storage.setItems([{ key, value: serializeValue(data) }]),
    remove: () => storage.removeItems([key]),
  };
}
