import { readInPages } from '@silkfold/core/db/readInPages';
import type { KeyValueStorage, StorageItem } from '@silkfold/core/db/storage';
import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

export interface SharedStorage extends KeyValueStorage {
  /** Calls `listener` with the keys that another tab wrote or removed. Returns the unsubscribe function. */
  subscribeToChanges(listener: (keys: readonly string[]) => void): () => void;
}

/** Every tab that passes the same `databaseName` shares the values, the lock and the change events. */
export function createIndexedDbStorage(databaseName: string): SharedStorage {
  const store = createStore(databaseName, 'values');
  const channel = new BroadcastChannel(databaseName);

  return {
    async getItems(keys) {
      const values = await getMany<string | undefined>([...keys], store);
      return keys.flatMap((key, index) => {
        const value = values[index];
        return value === undefined ? [] : [{ key, value }];
      });
    },
    getItemsByPrefix: (keyPrefix, onPage) =>
      store('readonly', async (objectStore) => {
        const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
        const keys = await promisifyRequest(objectStore.getAllKeys(range));
        return readInPages(keys, (pageKeys) => readConsecutiveItems(objectStore, pageKeys), onPage);
      }),
    async setItems(items) {
      await setMany(
        items.map(({ key, value }) => [key, value]),
        store,
      );
      channel.postMessage(items.map(({ key }) => key));
    },
    async removeItems(keys) {
      await delMany([...keys], store);
      channel.postMessage(keys);
    },
    runExclusive: async (task) => navigator.locks.request(databaseName, task),
    subscribeToChanges(listener) {
      const handleMessage = (event: MessageEvent<string[]>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

async function readConsecutiveItems(
  objectStore: IDBObjectStore,
  keys: readonly IDBValidKey[],
): Promise<StorageItem[]> {
  const range = IDBKeyRange.bound(keys[0], keys.at(-1));
  const values = await promisifyRequest<string[]>(objectStore.getAll(range));
  return keys.map((key, index) => ({ key: String(key), value: values[index] ?? null }));
}
