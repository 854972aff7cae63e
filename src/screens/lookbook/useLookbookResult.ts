import type { QueryResult } from '@silkfold/core/collection/query';
import { selectUnfilteredResult } from '@silkfold/core/store/queryStore';
import { useState } from 'react';

import { useQueryStore } from '../../hooks/useStores';

/** Returns the current result, or every unlocked scarf when the search or filters exclude `initialScarfId`. */
export function useLookbookResult(initialScarfId: string | undefined): QueryResult {
  const query = useQueryStore((state) => state);
  const [isQueryIgnored] = useState(
    () =>
      initialScarfId !== undefined &&
      !query.visibleEntries.some((entry) => entry.id === initialScarfId),
  );
  return isQueryIgnored ? selectUnfilteredResult(query) : query;
}
