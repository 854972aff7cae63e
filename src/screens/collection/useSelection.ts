import { useIsFocused } from '@react-navigation/native';
import {
  getSelectedEntries,
  toggleSelectedId,
  type SelectedIds,
} from '@silkfold/core/collection/selection';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/AppContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useQueryStore } from '../../hooks/useStores';

export interface Selection {
  selectedIds: SelectedIds;
  /** Also enters selection mode. */
  toggleScarf: (scarfId: string) => void;
  selectEntries: (entries: readonly ScarfEntry[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const { playHaptic } = useServices();
  const [selectedIds, setSelectedIds] = useState<SelectedIds>(null);

  const toggleScarf = useCallback(
    (scarfId: string) => {
      playHaptic('selection');
      // The search keyboard would cover the selection's actions.
      Keyboard.dismiss();
      setSelectedIds((previousIds) => toggleSelectedId(previousIds, scarfId));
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

export function useSelectedEntries({ selectedIds }: Selection): readonly ScarfEntry[] {
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  return getSelectedEntries(visibleEntries, selectedIds);
}
