import { getFilterOptions } from './filterOptions';
import { FILTER_FIELDS, type FilterField, type Filters } from './filters';
import type { ScarfEntry } from '../scarf/schema';

interface ActiveFilter {
  field: FilterField;
  value: string;
  label: string;
}

/** Lists the selected values. One that occurs in no entry is labelled with the value itself. */
export function listActiveFilters(
  filters: Filters,
  entries: readonly ScarfEntry[],
): ActiveFilter[] {
  return FILTER_FIELDS.flatMap((field) =>
    filters[field].map((value) => {
      const option = getFilterOptions(entries)[field].find((other) => other.value === value);
      return { field, value, label: option?.label ?? value };
    }),
  );
}
