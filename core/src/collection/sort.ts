import { normalizeSearchText } from './search';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { concatArrays } from '../utils/batches';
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

interface KeyedEntry {
  entry: ScarfEntry;
  key: string | number | null;
}

interface SortRule {
  getKey: (scarf: Scarf) => KeyedEntry['key'];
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
function compareKeyedEntries(
  left: KeyedEntry,
  right: KeyedEntry,
  direction: SortRule['direction'],
): number {
  if (left.key === right.key) {
    return (
      right.entry.scarf.createdAt - left.entry.scarf.createdAt ||
      compareText(left.entry.id, right.entry.id)
    );
  }
  if (left.key === null) return 1;
  if (right.key === null) return -1;
  return left.key < right.key ? -direction : direction;
}

function toKeyedEntry(entry: ScarfEntry, { getKey }: SortRule): KeyedEntry {
  return { entry, key: getKey(entry.scarf) };
}

export function sortEntries(entries: readonly ScarfEntry[], sortOrder: SortOrder): ScarfEntry[] {
  const rule = SORT_RULES[sortOrder];
  return entries
    .map((entry) => toKeyedEntry(entry, rule))
    .sort((left, right) => compareKeyedEntries(left, right, rule.direction))
    .map(({ entry }) => entry);
}

/** Inserts `addedEntries` by binary search, so that a save does not compare the whole collection. */
export function insertSortedEntries(
  sortedEntries: readonly ScarfEntry[],
  addedEntries: readonly ScarfEntry[],
  sortOrder: SortOrder,
): ScarfEntry[] {
  if (sortedEntries.length === 0) return sortEntries(addedEntries, sortOrder);
  const segments: ScarfEntry[][] = [];
  let startIndex = 0;
  for (const addedEntry of sortEntries(addedEntries, sortOrder)) {
    const endIndex = findSortedIndex(sortedEntries, addedEntry, SORT_RULES[sortOrder]);
    segments.push(sortedEntries.slice(startIndex, endIndex), [addedEntry]);
    startIndex = endIndex;
  }
  return concatArrays([...segments, sortedEntries.slice(startIndex)]);
}

/** Every one of `removedEntries` must be in `sortedEntries`. */
export function removeSortedEntries(
  sortedEntries: readonly ScarfEntry[],
  removedEntries: readonly ScarfEntry[],
  sortOrder: SortOrder,
): ScarfEntry[] {
  const segments: ScarfEntry[][] = [];
  let startIndex = 0;
  for (const removedEntry of sortEntries(removedEntries, sortOrder)) {
    const endIndex = findSortedIndex(sortedEntries, removedEntry, SORT_RULES[sortOrder]);
    segments.push(sortedEntries.slice(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return concatArrays([...segments, sortedEntries.slice(startIndex)]);
}

/** Returns the index of the first entry that does not sort before `entry`. */
function findSortedIndex(
  sortedEntries: readonly ScarfEntry[],
  entry: ScarfEntry,
  rule: SortRule,
): number {
  const keyedEntry = toKeyedEntry(entry, rule);
  let startIndex = 0;
  let endIndex = sortedEntries.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middleEntry = sortedEntries[middleIndex];
    if (
      middleEntry &&
      compareKeyedEntries(toKeyedEntry(middleEntry, rule), keyedEntry, rule.direction) < 0
    ) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}
