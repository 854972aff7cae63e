import { toFilterValue, type FilterField } from './filters';
import { SCARF_SEASONS, SCARF_SIZES, SCARF_STATUSES } from '../scarf/fields';
import { SEASON_LABELS, SIZE_LABELS, STATUS_LABELS } from '../scarf/labels';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { compareText } from '../utils/compareText';
import { memoizeByReference } from '../utils/memoize';

export interface FilterOption {
  value: string;
  label: string;
  count: number;
}

export type FilterOptions = Readonly<Record<FilterField, readonly FilterOption[]>>;

/** Lists every status, size and season; designers, most frequent first; and years, newest first. */
export const getFilterOptions = memoizeByReference(
  (entries: readonly ScarfEntry[]): FilterOptions => ({
    status: listEnumOptions(countValues(entries, 'status'), SCARF_STATUSES, STATUS_LABELS),
    size: listEnumOptions(countValues(entries, 'size'), SCARF_SIZES, SIZE_LABELS),
    season: listEnumOptions(countValues(entries, 'season'), SCARF_SEASONS, SEASON_LABELS),
    designer: countValues(entries, 'designer').sort(
      (left, right) => right.count - left.count || compareText(left.value, right.value),
    ),
    year: countValues(entries, 'year').sort((left, right) => compareText(right.value, left.value)),
  }),
);

/** Counts the stored values first, so that each distinct one is normalised once. */
function countValues(entries: readonly ScarfEntry[], field: FilterField): FilterOption[] {
  const countByStoredValue = new Map<Scarf[FilterField], number>();
  for (const { scarf } of entries) {
    const storedValue = scarf[field];
    countByStoredValue.set(storedValue, (countByStoredValue.get(storedValue) ?? 0) + 1);
  }

  const optionByValue = new Map<string, FilterOption>();
  for (const [storedValue, count] of countByStoredValue) {
    const value = toFilterValue(field, storedValue);
    if (value === null) continue;
    const option = optionByValue.get(value);
    if (option) option.count += count;
    else optionByValue.set(value, { value, label: String(storedValue), count });
  }
  return [...optionByValue.values()];
}

function listEnumOptions<Value extends string>(
  countedOptions: readonly FilterOption[],
  values: readonly Value[],
  labels: Record<Value, string>,
): FilterOption[] {
  return values.map((value) => ({
    value,
    label: labels[value],
    count: countedOptions.find((option) => option.value === value)?.count ?? 0,
  }));
}
