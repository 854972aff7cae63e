import type { StorageItem } from './storage';
import { splitIntoBatches } from '../utils/batches';

export const READ_PAGE_SIZE = 100;

/** Requests every page of `keys` at once, and passes each to `onPage` as it arrives. */
export async function readInPages<Key>(
  keys: readonly Key[],
  readPage: (pageKeys: readonly Key[]) => Promise<StorageItem[]>,
  onPage?: (items: readonly StorageItem[]) => void,
): Promise<StorageItem[]> {
  const pages = splitIntoBatches(keys, READ_PAGE_SIZE).map(async (pageKeys) => {
    const items = await readPage(pageKeys);
    onPage?.(items);
    return items;
  });
  return (await Promise.all(pages)).flat();
}
