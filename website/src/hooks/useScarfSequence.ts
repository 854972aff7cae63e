import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useLocation, useNavigate } from 'react-router';

import { useQueryPath } from './useQueryPath';
import { useShortcuts } from './useShortcuts';
import { useQueryStore } from './useStores';

interface ScarfSequence {
  entries: readonly ScarfEntry[];
  index: number;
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
  // An edit can take an open scarf out of the results.
  const entries = useQueryStore(({ visibleEntries, unlockedEntries }) =>
    visibleEntries.includes(entry) ? visibleEntries : unlockedEntries,
  );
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

  return { entries, index, moveBy };
}
