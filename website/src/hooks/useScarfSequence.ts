import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { selectUnfilteredResult } from '@silkfold/core/store/queryStore';
import { useLocation, useNavigate } from 'react-router';

import { useQueryPath } from './useQueryPath';
import { useShortcuts } from './useShortcuts';
import { useQueryStore } from './useStores';

interface ScarfSequence {
  entries: readonly ScarfEntry[];
  index: number;
  lockedCount: number;
  moveBy: (offset: number) => void;
}

/**
 * Steps through the current results under `basePath`, also with the arrow keys.
 * A step replaces the history entry, so Back leaves the sequence.
 */
export function useScarfSequence(entry: ScarfEntry, basePath: string): ScarfSequence {
  const navigate = useNavigate();
  const location = useLocation();
  const appendQuery = useQueryPath();
  const query = useQueryStore((state) => state);
  // An edit can take an open scarf out of the results.
  const { visibleEntries: entries, lockedCount } = query.visibleEntries.includes(entry)
    ? query
    : selectUnfilteredResult(query);
  const index = entries.indexOf(entry);

  function moveBy(offset: number): void {
    const target = entries[index + offset];
    if (!target) return;
    void navigate(appendQuery(`${basePath}/${target.id}`), {
      replace: true,
      state: location.state,
      // Without it the render is a transition, and a quick second step would start from this scarf.
      flushSync: true,
    });
  }

  useShortcuts({ ArrowLeft: () => moveBy(-1), ArrowRight: () => moveBy(1) });

  return { entries, index, lockedCount, moveBy };
}
