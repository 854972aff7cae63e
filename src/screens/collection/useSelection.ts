import { useIsFocused } from '@react-navigation/native';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/AppContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useQueryStore } from '../../hooks/useStores';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Also enters selection mode. */
  toggleScarf: (scarfId: string) => void;
  selectEntries: (entries: readonly ScarfEntry[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const { playHaptic } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleScarf = useCallback(
    (scarfId: string) => {
      playHaptic('selection');
      // The search keyboard would cover the selection's actions.
      Keyboard.dismiss();
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(scarfId)) ids.add(scarfId);
        return ids;
      });
    },
    [playHaptic],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useBackHandler(useIsFocused() && selectedIds !== null, endSelection);

  return {
    selectedIds,
    toggleScarf,
    selectEntries: (entries) => setSelectedIds(new Set(entries.map((entry) => entry.id))),
    endSelection,
  };
}

/** Only visible scarves count, so an action never changes one that is filtered out or locked. */
export function useSelectedEntries({ selectedIds }: Selection): readonly ScarfEntry[] {
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  return visibleEntries.filter((entry) => selectedIds?.has(entry.id));
}
