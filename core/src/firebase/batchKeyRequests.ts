import { getBackendErrorReason, type BackendErrorReason } from '../backend/BackendError';
import { MAX_KEYS_PER_REQUEST } from '../backend/callables';
import { yieldToEventLoop } from '../utils/batches';

// The server refuses a whole request with these reasons when a single key is invalid.
const KEY_REFUSAL_REASONS: readonly (BackendErrorReason | null)[] = [
  'forbidden-key',
  'invalid-request',
  'photo-is-live',
  'upload-too-large',
];

interface Batch<Item, Result> {
  items: Item[];
  results: Promise<Result[]>;
}

/**
 * Returns a function whose calls in one tick share a call of `sendItems`, which resolves to one
 * result per item. After a refusal that one item may have caused, each is sent alone.
 */
export function batchKeyRequests<Item, Result>(
  sendItems: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result | undefined> {
  let openBatch: Batch<Item, Result> | null = null;

  function createBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    const results = yieldToEventLoop().then(() => {
      if (openBatch?.items === items) openBatch = null;
      return sendItems(items);
    });
    return { items, results };
  }

  return async (item) => {
    if (openBatch === null || openBatch.items.length === MAX_KEYS_PER_REQUEST) {
      openBatch = createBatch();
    }
    const { items, results } = openBatch;
    const itemIndex = items.push(item) - 1;
    try {
      return (await results)[itemIndex];
    } catch (error) {
      const isKeyRefusal = KEY_REFUSAL_REASONS.includes(getBackendErrorReason(error));
      if (!isKeyRefusal || items.length === 1) throw error;
      return (await sendItems([item]))[0];
    }
  };
}
