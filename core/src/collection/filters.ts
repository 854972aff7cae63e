import { normalizeSearchText } from './search';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { memoizeByText } from '../utils/memoize';

export const FILTER_FIELDS = ['status', 'size', 'designer', 'season', 'year'] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];

/** The selected values of each field, as toFilterValue returns them. */
export type Filters = Readonly<Record<FilterField, readonly string[]>>;

export const EMPTY_FILTERS: Filters = { status: [], size: [], designer: [], season: [], year: [] };

export const FILTER_FIELD_LABELS: Record<FilterField, string> = {
  status: 'Status',
  size: 'Size',
  designer: 'Designer',
  season: 'Season',
  year: 'Year',
};

const normalizeDesigner = memoizeByText(normalizeSearchText);

/** Designers that differ only in case or accents have the same value. */
export function toFilterValue(field: FilterField, storedValue: Scarf[FilterField]): string | null {
  if (!storedValue) return null;
  return field === 'designer' ? normalizeDesigner(String(storedValue)) : String(storedValue);
}

/** Values combine with OR within a field and with AND across fields. */
export function filterEntries(
  entries: readonly ScarfEntry[],
  filters: Filters,
): readonly ScarfEntry[] {
  let matches = entries;
  for (const field of FILTER_FIELDS) {
    const selectedValues = new Set<string | null>(filters[field]);
    if (selectedValues.size > 0) {
      matches = matches.filter(({ scarf }) =>
        selectedValues.has(toFilterValue(field, scarf[field])),
      );
    }
  }
  return matches;
}

export function toggleFilterValue(filters: Filters, field: FilterField, value: string): Filters {
  const values = filters[field];
  return {
    ...filters,
    [field]: values.includes(value)
      ? values.filter((other) => other !== value)
      : [...values, value],
  };
}

export function countSelectedFilters(filters: Filters): number {
  return FILTER_FIELDS.reduce((count, field) => count + filters[field].length, 0);
}
