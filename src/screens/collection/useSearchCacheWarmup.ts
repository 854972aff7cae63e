import { warmSearchCache } from '@silkfold/core/collection/search';
import { useEffect } from 'react';

import { useStores } from '../../context/AppContext';
import { useQueryStore } from '../../hooks/useStores';

// Lets the first cards paint, and coalesces the batches of an import or a first sync.
const WARMUP_DELAY_MS = 300;

export function useSearchCacheWarmup(): void {
  const { query } = useStores();
  const scarfCount = useQueryStore((state) => state.sortedEntries.length);
  useEffect(() => {
    const timer = setTimeout(
      () => void warmSearchCache(query.getState().sortedEntries),
      WARMUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, scarfCount]);
}
