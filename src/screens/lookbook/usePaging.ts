import type { QueryResult } from '@silkfold/core/collection/query';
import { useState } from 'react';

import type { PagingProps } from './Pager';

/** Stays on the same scarf when a sync reorders the result, and at its last index once it is gone. */
export function usePaging(
  { visibleEntries: entries, lockedCount }: QueryResult,
  initialScarfId: string | undefined,
): PagingProps {
  const [selection, setSelection] = useState({ scarfId: initialScarfId, index: 0 });
  const pageCount = entries.length + (lockedCount > 0 ? 1 : 0);
  const scarfIndex = entries.findIndex((entry) => entry.id === selection.scarfId);
  const pageIndex = scarfIndex >= 0 ? scarfIndex : Math.min(selection.index, pageCount - 1);

  function selectPage(index: number): void {
    if (index >= 0 && index < pageCount) setSelection({ scarfId: entries[index]?.id, index });
  }

  if (selection.index !== pageIndex || selection.scarfId !== entries[pageIndex]?.id) {
    selectPage(pageIndex);
  }
  return { pageIndex, pageCount, onSelectPage: selectPage };
}
