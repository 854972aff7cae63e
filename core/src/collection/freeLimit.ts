import { formatCount } from '../content/counts';
import type { ScarfEntry } from '../scarf/schema';

export const FREE_SCARF_LIMIT = 10;

/**
 * The only place that decides which scarves may be viewed.
 * `sortedEntries` is the whole non-deleted collection in the current sort, before search and filters.
 */
export function selectUnlockedEntries(
  sortedEntries: readonly ScarfEntry[],
  isPremium: boolean,
): readonly ScarfEntry[] {
  return isPremium ? sortedEntries : sortedEntries.slice(0, FREE_SCARF_LIMIT);
}

export function isScarfUnlocked(
  scarfId: string,
  sortedEntries: readonly ScarfEntry[],
  isPremium: boolean,
): boolean {
  return selectUnlockedEntries(sortedEntries, isPremium).some((entry) => entry.id === scarfId);
}

export function formatLockedCount(lockedCount: number): string {
  return `${formatCount(lockedCount, 'more scarf', 'more scarves')} — upgrade to view`;
}
