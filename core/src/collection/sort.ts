import { normalizeSearchText } from './search';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { compareText } from '../utils/compareText';
import { memoizeByReference } from '../utils/memoize';

export const SORT_ORDERS = [
  'newest-acquired',
  'oldest-acquired',
  'recently-added',
  'name',
  'year',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  'newest-acquired': 'Newest acquired',
  'oldest-acquired': 'Oldest acquired',
  'recently-added': 'Recently added',
  name: 'Name',
  year: 'Year',
};

interface SortRule {
  getKey: (scarf: Scarf) => string | number | null;
  direction: 1 | -1;
}

// Numbers are zero-padded, so that "No. 2" sorts before "No. 10".
const getNameKey = memoizeByReference((scarf: Scarf): string =>
  normalizeSearchText(scarf.designName).replace(/\d+/g, (digits) => digits.padStart(8, '0')),
);

const SORT_RULES: Record<SortOrder, SortRule> = {
  'newest-acquired': { getKey: (scarf) => scarf.acquiredOn, direction: -1 },
  'oldest-acquired': { getKey: (scarf) => scarf.acquiredOn, direction: 1 },
  'recently-added': { getKey: (scarf) => scarf.createdAt, direction: -1 },
  name: { getKey: getNameKey, direction: 1 },
  year: { getKey: (scarf) => scarf.year, direction: -1 },
};

/** A missing value sorts last in either direction. Ties go to the newest createdAt, then to the id. */
function createComparator(sortOrder: SortOrder): (left: ScarfEntry, right: ScarfEntry) => number {
  const { getKey, direction } = SORT_RULES[sortOrder];
  return ({ scarf: left }, { scarf: right }) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey)
      return right.createdAt - left.createdAt || compareText(left.id, right.id);
    if (leftKey === null) return 1;
    if (rightKey === null) return -1;
    return leftKey < rightKey ? -direction : direction;
  };
}

export function sortEntries(entries: readonly ScarfEntry[], sortOrder: SortOrder): ScarfEntry[] {
  return [...entries].sort(createComparator(sortOrder));
}

/** Merges `addedEntries` into `sortedEntries` in one pass, so that a save does not sort the whole collection. */
export function insertSortedEntries(
  sortedEntries: readonly ScarfEntry[],
  addedEntries: readonly ScarfEntry[],
  sortOrder: SortOrder,
): ScarfEntry[] {
  const compareEntries = createComparator(sortOrder);
  const mergedEntries: ScarfEntry[] = [];
  let index = 0;
  for (const addedEntry of sortEntries(addedEntries, sortOrder)) {
    let nextEntry = sortedEntries[index];
    while (nextEntry && compareEntries(nextEntry, addedEntry) < 0) {
      mergedEntries.push(nextEntry);
      index += 1;
      nextEntry = sortedEntries[index];
    }
    mergedEntries.push(addedEntry);
  }
  return mergedEntries.concat(sortedEntries.slice(index));
}
