import AsyncStorage from '@react-native-async-storage/async-storage';
import { READ_PAGE_SIZE, readInPages } from '@silkfold/core/db/readInPages';
import type { KeyValueStorage, StorageItem } from '@silkfold/core/db/storage';
import { splitIntoBatches } from '@silkfold/core/utils/batches';
import { createLock } from '@silkfold/core/utils/createLock';

// iOS keeps values of up to 1,024 characters in one manifest, which it rewrites on every save.
// A longer value gets its own atomically written file. JSON ignores the trailing spaces.
const MIN_VALUE_LENGTH = 1025;

export function createDeviceStorage(): KeyValueStorage {
  return {
    getItems: readItems,
    async getItemsByPrefix(keyPrefix, onPage) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      return readInPages(keys, readListedItems, onPage);
    },
    async setItems(items) {
      const keys = items.map(({ key }) => key);
      const previousItems = await readItems(keys);
      try {
        await writeItems(items);
      } catch (error) {
        // iOS caches a value whose write failed, so a retry would read it back and write nothing.
        await restoreItems(keys, previousItems);
        throw error;
      }
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    runExclusive: createLock(),
  };
}

/** Skips an unreadable item. */
async function writeItems(items: readonly StorageItem[]): Promise<void> {
  const pairs = items.flatMap<[string, string]>(({ key, value }) =>
    value === null ? [] : [[key, value.padEnd(MIN_VALUE_LENGTH)]],
  );
  if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
}

/** Corrects the cache on iOS even when the disk rejects these writes too. */
async function restoreItems(
  keys: readonly string[],
  previousItems: readonly StorageItem[],
): Promise<void> {
  const addedKeys = keys.filter((key) => !previousItems.some((item) => item.key === key));
  await Promise.allSettled([AsyncStorage.multiRemove(addedKeys), writeItems(previousItems)]);
}

/** iOS lists a key whose file is missing and returns no value for it, which counts as unreadable. */
async function readListedItems(keys: readonly string[]): Promise<StorageItem[]> {
  const valueByKey = new Map((await readPage(keys)).map(({ key, value }) => [key, value]));
  return keys.map((key) => ({ key, value: valueByKey.get(key) ?? null }));
}

async function readItems(
  keys: readonly string[],
  pageSize = READ_PAGE_SIZE,
): Promise<StorageItem[]> {
  return (await Promise.all(splitIntoBatches(keys, pageSize).map(readPage))).flat();
}

async function readPage(keys: readonly string[]): Promise<StorageItem[]> {
  try {
    const request = AsyncStorage.multiGet(keys);
    // Otherwise the reads of one tick merge into one request, in quadratic time, and fail together.
    AsyncStorage.flushGetRequests();
    const pairs = await request;
    return pairs.filter(([, value]) => value !== null).map(([key, value]) => ({ key, value }));
  } catch {
    // One unreadable row fails a whole multiGet, so the page is bisected to isolate that row.
    return keys.length === 1
      ? keys.map((key) => ({ key, value: null }))
      : readItems(keys, Math.ceil(keys.length / 2));
  }
}
