import { detectDateOrder, listDateOrders, parseDateCell, type DateOrder } from './cells/dateCell';
import { findHeaderCurrency, lacksDefiniteCurrency } from './cells/priceCell';
import { matchHeader } from './headers';
import type { CsvColumn, CsvTable } from './table';
import type { CsvColumnName } from '../export/csvColumns';

const CHECKED_VALUE_COUNT = 200;

/** `labelledNote` adds "Header: value" to the notes. It and `skip` can take any number of columns. */
export type ColumnTarget = CsvColumnName | 'labelledNote' | 'skip';

export interface MappedColumn extends CsvColumn {
  target: ColumnTarget;
}

export interface MappingOptions {
  dateOrder: DateOrder | null;
  /** The currency of a price that names none. */
  currency: string;
  /** Whether a value that does not fit its field goes into the notes. */
  keepsUnparsedValues: boolean;
}

interface MappingDefaults {
  currency: string;
  locale: string;
  maxYear: number;
}

export interface Mapping extends MappingOptions {
  table: CsvTable;
  defaults: MappingDefaults;
  columns: readonly MappedColumn[];
  /** A date that has several readings, when no other date in its column decides. */
  ambiguousDate: string | null;
}

export function suggestMapping(table: CsvTable, defaults: MappingDefaults): Mapping {
  let mapping: Mapping = {
    table,
    defaults,
    columns: table.columns.map((column) => ({ ...column, target: 'labelledNote' })),
    ambiguousDate: null,
    dateOrder: null,
    currency: defaults.currency,
    keepsUnparsedValues: true,
  };

  const matches = table.columns.flatMap((column) => {
    const match = matchHeader(column.header);
    return match && hasParsableValue(column, match.field, defaults) ? { ...match, column } : [];
  });
  if (matches.length === 0)
    return assignColumn(mapping, table.columns[0]?.index ?? 0, 'designName');

  // The best match for a field is assigned last, and so replaces the others.
  matches.sort((left, right) => right.rank - left.rank || right.column.index - left.column.index);
  for (const { column, field } of matches) mapping = assignColumn(mapping, column.index, field);
  return mapping;
}

/** Gives `target` to one column. A column that held the same field goes to the notes. */
export function assignColumn(mapping: Mapping, columnIndex: number, target: ColumnTarget): Mapping {
  const columns = mapping.columns.map((column): MappedColumn => {
    if (column.index === columnIndex) return { ...column, target };
    const isDisplaced = column.target === target && isFieldTarget(target);
    return isDisplaced ? { ...column, target: 'labelledNote' } : column;
  });
  let updated = { ...mapping, columns };

  const dateColumn = findColumn(updated, 'acquiredOn');
  if (dateColumn?.index !== findColumn(mapping, 'acquiredOn')?.index) {
    updated = {
      ...updated,
      ...detectDateOrder(dateColumn?.values ?? [], mapping.defaults),
    };
  }
  const priceColumn = findColumn(updated, 'priceMinor');
  if (priceColumn && priceColumn.index !== findColumn(mapping, 'priceMinor')?.index) {
    const { currency } = mapping.defaults;
    updated.currency = findHeaderCurrency(priceColumn.header, currency) ?? currency;
  }
  return updated;
}

export function isFieldTarget(target: ColumnTarget): boolean {
  return target !== 'labelledNote' && target !== 'skip';
}

export function findColumn(mapping: Mapping, target: ColumnTarget): MappedColumn | undefined {
  return mapping.columns.find((column) => column.target === target);
}

/** Returns whether `mapping.currency` decides the currency of any price. */
export function needsCurrencyChoice(mapping: Mapping): boolean {
  const priceIndex = findColumn(mapping, 'priceMinor')?.index ?? -1;
  const currencyIndex = findColumn(mapping, 'currency')?.index ?? -1;
  return mapping.table.rows.some(
    ({ cells }) => !cells[currencyIndex] && lacksDefiniteCurrency(cells[priceIndex] ?? ''),
  );
}

/** A column with the header "Bought" or "Cost" may contain only text, such as "New" and "cheap". */
function hasParsableValue(
  column: CsvColumn,
  field: CsvColumnName,
  defaults: MappingDefaults,
): boolean {
  if (field === 'priceMinor') return column.values.some((value) => /\d/.test(value));
  if (field !== 'acquiredOn') return true;
  const values = column.values.slice(0, CHECKED_VALUE_COUNT);
  return listDateOrders(defaults.locale).some((dateOrder) =>
    values.some((value) => parseDateCell(value, { ...defaults, dateOrder }) !== null),
  );
}
