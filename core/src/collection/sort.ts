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

type EntryComparator = (left: ScarfEntry, right: ScarfEntry) => number;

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
function createComparator(sortOrder: SortOrder): EntryComparator {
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

/** Inserts `addedEntries` by binary search, so that a save does not compare the whole collection. */
export function insertSortedEntries(
  sortedEntries: readonly ScarfEntry[],
  addedEntries: readonly ScarfEntry[],
  sortOrder: SortOrder,
): ScarfEntry[] {
  const compareEntries = createComparator(sortOrder);
  const segments: ScarfEntry[][] = [];
  let startIndex = 0;
  for (const addedEntry of sortEntries(addedEntries, sortOrder)) {
    const endIndex = findInsertionIndex(sortedEntries, addedEntry, compareEntries);
    segments.push(sortedEntries.slice(startIndex, endIndex), [addedEntry]);
    startIndex = endIndex;
  }
  return segments.flat().concat(sortedEntries.slice(startIndex));
}

function findInsertionIndex(
  sortedEntries: readonly ScarfEntry[],
  entry: ScarfEntry,
  compareEntries: EntryComparator,
): number {
  let startIndex = 0;
  let endIndex = sortedEntries.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middleEntry = sortedEntries[middleIndex];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}
