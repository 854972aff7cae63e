import { EMPTY_FILTERS, filterEntries, type Filters } from './filters';
import { selectUnlockedEntries } from './freeLimit';
import { searchEntries } from './search';
import type { SortOrder } from './sort';
import type { ScarfEntry } from '../scarf/schema';

export interface CollectionQuery {
  searchText: string;
  filters: Filters;
  sortOrder: SortOrder;
}

export interface QueryResult {
  /** The unlocked matches: the only scarves that a gallery, list or lookbook may render. */
  visibleEntries: readonly ScarfEntry[];
  /** The number of matches outside the unlocked set. */
  lockedCount: number;
}

export const DEFAULT_QUERY: CollectionQuery = {
  searchText: '',
  filters: EMPTY_FILTERS,
  sortOrder: 'newest-acquired',
};

export function runQuery(
  sortedEntries: readonly ScarfEntry[],
  { searchText, filters }: Pick<CollectionQuery, 'searchText' | 'filters'>,
  isPremium: boolean,
): QueryResult {
  const matches = filterEntries(searchEntries(sortedEntries, searchText), filters);
  const unlockedEntries = selectUnlockedEntries(sortedEntries, isPremium);
  if (unlockedEntries.length === sortedEntries.length)
    return { visibleEntries: matches, lockedCount: 0 };

  const visibleEntries = unlockedEntries.filter((entry) => matches.includes(entry));
  return { visibleEntries, lockedCount: matches.length - visibleEntries.length };
}
