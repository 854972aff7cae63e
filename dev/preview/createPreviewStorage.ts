import type { KeyValueStorage } from '@silkfold/core/db/storage';
import { createLock } from '@silkfold/core/utils/createLock';
import { createStore, delMany, entries, getMany, setMany } from 'idb-keyval';

/** Stands in for AsyncStorage, whose browser version is limited to the 5 MB of localStorage. */
export function createPreviewStorage(deviceName: string): KeyValueStorage {
  const store = createStore(`${deviceName}-storage`, 'values');
  return {
    async getItems(keys) {
      const values = await getMany<string | undefined>([...keys], store);
      return keys
        .map((key, index) => ({ key, value: values[index] ?? null }))
        .filter(({ value }) => value !== null);
    },
    async getItemsByPrefix(keyPrefix) {
      const pairs = await entries<string, string>(store);
      return pairs
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([key, value]) => ({ key, value }));
    },
    setItems: (items) =>
      setMany(
        items.map(({ key, value }) => [key, value]),
        store,
      ),
    removeItems: (keys) => delMany([...keys], store),
    runExclusive: createLock(),
  };
}
