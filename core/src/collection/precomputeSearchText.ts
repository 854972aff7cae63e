import type { StoreApi } from 'zustand/vanilla';

import { getSearchableText } from './search';
import type { ScarfEntry } from '../scarf/schema';

// Lets the first cards paint, and coalesces the batches of an import or a first sync.
export const START_DELAY_MS = 300;
const BATCH_SIZE = 200;

/**
 * Normalises the collection's text in small batches after each change, so that the first keystroke
 * does not have to. Returns the function that stops it.
 */
export function precomputeSearchText(
  query: Pick<StoreApi<{ sortedEntries: readonly ScarfEntry[] }>, 'getState' | 'subscribe'>,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function normalizeBatch(startIndex: number): void {
    const { sortedEntries } = query.getState();
    const endIndex = startIndex + BATCH_SIZE;
    sortedEntries.slice(startIndex, endIndex).forEach((entry) => getSearchableText(entry.scarf));
    if (endIndex < sortedEntries.length) timeoutId = setTimeout(() => normalizeBatch(endIndex), 0);
  }

  function restartTimer(): void {
    clearTimeout(timeoutId);
    if (query.getState().sortedEntries.length <= BATCH_SIZE) return;
    timeoutId = setTimeout(() => normalizeBatch(0), START_DELAY_MS);
  }

  const unsubscribe = query.subscribe((state, previousState) => {
    if (state.sortedEntries !== previousState.sortedEntries) restartTimer();
  });
  restartTimer();
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
