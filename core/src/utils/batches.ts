const MAX_ARGUMENT_COUNT = 1000;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Many times faster than `flat`, which copies element by element. The batches limit the argument count. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return splitIntoBatches(arrays, MAX_ARGUMENT_COUNT).reduce<Item[]>(
    (items, batch) => items.concat(...batch),
    [],
  );
}

/** Lets pending input events and rendering run between two batches of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
