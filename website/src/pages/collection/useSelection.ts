import {
  getSelectedEntries,
  toggleSelectedId,
  type SelectedIds,
} from '@silkfold/core/collection/selection';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useMemo, useState } from 'react';

export interface Selection {
  isActive: boolean;
  selectedEntries: readonly ScarfEntry[];
  isSelected: (id: string) => boolean;
  /** With `isRange`, also applies the change to every scarf back to the previously toggled one. */
  toggleEntry: (id: string, isRange: boolean) => void;
  /** Enters selection mode with exactly `entries` selected. */
  selectEntries: (entries: readonly ScarfEntry[]) => void;
  endSelection: () => void;
}

export function useSelection(visibleEntries: readonly ScarfEntry[]): Selection {
  const [selectedIds, setSelectedIds] = useState<SelectedIds>(null);
  const [anchorId, setAnchorId] = useState<string | null>(null);
  const selectedEntries = useMemo(
    () => getSelectedEntries(visibleEntries, selectedIds),
    [visibleEntries, selectedIds],
  );

  function setSelection(ids: SelectedIds, toggledId: string | null = null): void {
    setSelectedIds(ids);
    setAnchorId(toggledId);
  }

  function toggleEntry(id: string, isRange: boolean): void {
    const rangeIds = isRange && anchorId ? listIdsBetween(visibleEntries, anchorId, id) : [];
    setSelection(toggleSelectedId(selectedIds, id, rangeIds), id);
  }

  return {
    isActive: selectedIds !== null,
    selectedEntries,
    isSelected: (id) => selectedIds?.has(id) ?? false,
    toggleEntry,
    selectEntries: (entries) => setSelection(new Set(entries.map((entry) => entry.id))),
    endSelection: () => setSelection(null),
  };
}

/** Includes both ends. Returns none when `entries` lacks `anchorId`. */
function listIdsBetween(entries: readonly ScarfEntry[], anchorId: string, id: string): string[] {
  const ids = entries.map((entry) => entry.id);
  const anchorIndex = ids.indexOf(anchorId);
  if (anchorIndex < 0) return [];
  const index = ids.indexOf(id);
  return ids.slice(Math.min(index, anchorIndex), Math.max(index, anchorIndex) + 1);
}
