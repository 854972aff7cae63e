import { useIsFocused } from '@react-navigation/native';
import { computeStatistics, type CollectionStatistics } from '@silkfold/core/collection/statistics';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useState } from 'react';

import { useQueryStore } from '../../hooks/useStores';

/** Follows the collection only while the tab is focused, so that a save elsewhere does not recompute it. */
export function useStatistics(): CollectionStatistics {
  const isFocused = useIsFocused();
  const currentEntries = useQueryStore((state) => (isFocused ? state.sortedEntries : null));
  const [entries, setEntries] = useState<readonly ScarfEntry[]>(currentEntries ?? []);
  if (currentEntries !== null && currentEntries !== entries) setEntries(currentEntries);
  return computeStatistics(entries);
}
