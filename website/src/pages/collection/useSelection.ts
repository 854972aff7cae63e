import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useMemo, useState } from 'react';

export interface Selection {
  isActive: boolean;
  /** Only visible scarves count, so an action never changes one that is hidden or locked. */
  selectedEntries: readonly ScarfEntry[];
  isSelected: (id: string) => boolean;
  /** With `isRange`, also applies the change to every scarf back to the previously toggled one. */
  toggleEntry: (id: string, isRange: boolean) => void;
  /** Enters selection mode with exactly `entries` selected. */
  selectEntries: (entries: readonly ScarfEntry[]) => void;
  endSelection: () => void;
}

interface SelectionState {
  ids: ReadonlySet<string>;
  anchorId: string | null;
}

export function useSelection(visibleEntries: readonly ScarfEntry[]): Selection {
  const [state, setState] = useState<SelectionState | null>(null);
  const selectedEntries = useMemo(
    () => (state ? visibleEntries.filter((entry) => state.ids.has(entry.id)) : []),
    [visibleEntries, state],
  );

  function toggleEntry(id: string, isRange: boolean): void {
    const visibleIds = visibleEntries.map((entry) => entry.id);
    const index = visibleIds.indexOf(id);
    const anchorIndex = isRange && state?.anchorId ? visibleIds.indexOf(state.anchorId) : -1;
    const toggledIds =
      anchorIndex < 0
        ? [id]
        : visibleIds.slice(Math.min(index, anchorIndex), Math.max(index, anchorIndex) + 1);
    const ids = new Set(state?.ids);
    const wasSelected = ids.has(id);
    toggledIds.forEach((toggledId) => (wasSelected ? ids.delete(toggledId) : ids.add(toggledId)));
    setState({ ids, anchorId: id });
  }

  return {
    isActive: state !== null,
    selectedEntries,
    isSelected: (id) => state?.ids.has(id) ?? false,
    toggleEntry,
    selectEntries: (entries) =>
      setState({ ids: new Set(entries.map((entry) => entry.id)), anchorId: null }),
    endSelection: () => setState(null),
  };
}
