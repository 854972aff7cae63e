import { yieldToEventLoop } from './batches';

const SLICE_DURATION_MS = 20;

export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

/** Processes `items` in order, yielding and reporting progress between time slices. Rejects once `signal` aborts. */
export async function processInTimeSlices<Item>(
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => unknown,
): Promise<void> {
  const totalCount = items.length;
  let sliceStartedAt = Date.now();
  onProgress?.({ completedCount: 0, totalCount });
  for (const [index, item] of items.entries()) {
    if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      onProgress?.({ completedCount: index, totalCount });
      await yieldToEventLoop();
      sliceStartedAt = Date.now();
    }
    if (signal?.aborted) throw new Error(`Aborted at index ${index} of ${totalCount} items`);
    await processItem(item);
  }
  onProgress?.({ completedCount: totalCount, totalCount });
}
