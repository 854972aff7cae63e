import type { QueryResult } from '@silkfold/core/collection/query';
import { useState } from 'react';

import { useQueryStore } from '../../hooks/useStores';

/** Returns the current result, or every unlocked scarf when the search or filters exclude `initialScarfId`. */
export function useLookbookResult(initialScarfId: string | undefined): QueryResult {
  const { visibleEntries, lockedCount, unlockedEntries, sortedEntries } = useQueryStore(
    (state) => state,
  );
  const [isQueryIgnored] = useState(
    () =>
      initialScarfId !== undefined && !visibleEntries.some((entry) => entry.id === initialScarfId),
  );
  return isQueryIgnored
    ? {
        visibleEntries: unlockedEntries,
        lockedCount: sortedEntries.length - unlockedEntries.length,
      }
    : { visibleEntries, lockedCount };
}
