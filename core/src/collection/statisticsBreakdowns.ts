import { getFilterOptions, type FilterOption } from './filterOptions';
import { EMPTY_FILTERS, type FilterField, type Filters } from './filters';
import type { ScarfStatus } from '../scarf/fields';
import type { ScarfEntry } from '../scarf/schema';

/** How many rows a breakdown shows before the rest are summed in one row. */
export const LEADING_ROW_COUNT = 10;

export interface BreakdownRow {
  label: string;
  count: number;
  /** Selects exactly the scarves that the row counts. */
  filters: Filters;
}

export interface StatusRow extends BreakdownRow {
  status: ScarfStatus;
}

/** The counts of `rows` and `notRecordedCount` sum to the number of scarves. */
export interface Breakdown {
  rows: readonly BreakdownRow[];
  /** The largest count in `rows`, for scaling their bars. */
  maxCount: number;
  notRecordedCount: number;
}

export interface Breakdowns {
  /** All four statuses, empty ones included. */
  statuses: readonly StatusRow[];
  /** The most frequent first. */
  designers: Breakdown;
  seasons: Breakdown;
  /** By the year of the design, oldest first. */
  decades: Breakdown;
}

export function computeBreakdowns(entries: readonly ScarfEntry[]): Breakdowns {
  const options = getFilterOptions(entries);

  function createBreakdown(rows: readonly BreakdownRow[]): Breakdown {
    return {
      rows: rows.filter((row) => row.count > 0),
      maxCount: getMaxCount(rows),
      notRecordedCount: entries.length - sumCounts(rows),
    };
  }

  return {
    statuses: options.status.map((option) => ({
      ...createRow('status', option.label, [option]),
      status: option.value as ScarfStatus,
    })),
    designers: createBreakdown(
      options.designer.map((option) => createRow('designer', option.label, [option])),
    ),
    seasons: createBreakdown(
      options.season
        .filter((option) => option.value !== 'none')
        .map((option) => createRow('season', option.label, [option])),
    ),
    decades: createBreakdown(listDecadeRows(options.year)),
  };
}

export function getMaxCount(rows: readonly { count: number }[]): number {
  return rows.reduce((maxCount, row) => Math.max(maxCount, row.count), 0);
}

export function sumCounts(rows: readonly { count: number }[]): number {
  return rows.reduce((total, row) => total + row.count, 0);
}

function createRow(
  field: FilterField,
  label: string,
  options: readonly FilterOption[],
): BreakdownRow {
  const values = options.map((option) => option.value);
  return { label, count: sumCounts(options), filters: { ...EMPTY_FILTERS, [field]: values } };
}

function listDecadeRows(yearOptions: readonly FilterOption[]): BreakdownRow[] {
  const optionsByDecade = new Map<string, FilterOption[]>();
  for (const option of [...yearOptions].reverse()) {
    const decade = `${option.value.slice(0, -1)}0s`;
    optionsByDecade.set(decade, [...(optionsByDecade.get(decade) ?? []), option]);
  }
  return [...optionsByDecade].map(([decade, options]) => createRow('year', decade, options));
}
