import { formatNumber } from '../content/counts';
import type { ScarfEntry } from '../scarf/schema';

/** Null outside selection mode. */
export type SelectedIds = ReadonlySet<string> | null;

/** Toggles `id`, and gives each of `rangeIds` the same state. */
export function toggleSelectedId(
  selectedIds: SelectedIds,
  id: string,
  rangeIds: readonly string[] = [],
): ReadonlySet<string> {
  const ids = new Set(selectedIds);
  for (const toggledId of [id, ...rangeIds]) {
    if (selectedIds?.has(id)) ids.delete(toggledId);
    else ids.add(toggledId);
  }
  return ids;
}

/** Only visible scarves count, so an action never changes one that is filtered out or locked. */
export function getSelectedEntries(
  visibleEntries: readonly ScarfEntry[],
  selectedIds: SelectedIds,
): readonly ScarfEntry[] {
  return selectedIds ? visibleEntries.filter((entry) => selectedIds.has(entry.id)) : [];
}

export function describeSelection(selectedEntries: readonly ScarfEntry[]): string {
  return `${formatNumber(selectedEntries.length)} selected`;
}

/** Returns the label of the select-all button, and the entries that pressing it selects. */
export function getSelectAllAction(
  visibleEntries: readonly ScarfEntry[],
  selectedEntries: readonly ScarfEntry[],
): { label: string; entries: readonly ScarfEntry[] } {
  return selectedEntries.length > 0 && selectedEntries.length === visibleEntries.length
    ? { label: 'Select none', entries: [] }
    : { label: 'Select all', entries: visibleEntries };
}
