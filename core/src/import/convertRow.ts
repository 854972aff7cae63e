import { CELL_READERS } from './cells/cellReaders';
import { isInchHeader, isSectionLabel } from './cells/choiceCells';
import { detectPriceLocale, parseCurrencyCell } from './cells/priceCell';
import { findColumn, type ColumnTarget, type Mapping } from './mapping';
import type { CsvRow } from './readCsvRows';
import {
  DEFAULT_SCARF_FIELDS,
  MAX_NOTES_LENGTH,
  type ScarfFieldName,
  type ScarfFields,
} from '../scarf/fields';
import { toSingleLine } from '../scarf/formValidation';

const READER_FIELD_NAMES = Object.keys(CELL_READERS) as ScarfFieldName[];
const PLACEHOLDER_PATTERN = /^([-–—]+|[=_`]{3,}|#?n\/a|n\.a\.|null)$/i;
const TOTAL_PATTERN =
  /^((grand |sub-?|sous-)?total[es]?( (spent|paid|cost|value|général))?|gesamt|(gesamt)?summe|[合総小]計)\s?:?$/i;

export type RowProblem =
  | 'missing-name'
  | 'long-name'
  | 'total-row'
  | 'section-row'
  | 'repeated-header'
  | 'extra-cells'
  | 'long-notes';

export interface ImportRow extends CsvRow {
  fields: ScarfFields;
  /** The scarf's id, when the row comes from our own export. */
  exportedId: string | null;
  /** "Header: value" for each value that did not fit its field. */
  unparsedValues: readonly string[];
  /** Why the row cannot be imported as it is. */
  problem: RowProblem | null;
}

type RowConverter = (row: CsvRow, enteredName?: string) => ImportRow;

export function createRowConverter(mapping: Mapping): RowConverter {
  const { columns, defaults, dateOrder, table } = mapping;
  const locale = detectPriceLocale(
    findColumn(mapping, 'priceMinor')?.values ?? [],
    defaults.locale,
  );
  const isSizeInInches = isInchHeader(findColumn(mapping, 'size')?.header ?? '');
  const indexByTarget = new Map(columns.map((column) => [column.target, column.index]));

  function getCell(cells: readonly string[], target: ColumnTarget): string {
    return cells[indexByTarget.get(target) ?? cells.length] ?? '';
  }

  function readFields(cells: readonly string[]): {
    fields: ScarfFields;
    unparsedTargets: ColumnTarget[];
  } {
    const currency = parseCurrencyCell(
      getCell(cells, 'currency') || mapping.currency,
      mapping.currency,
    );
    const options = { maxYear: defaults.maxYear, dateOrder, locale, currency, isSizeInInches };
    const fields = { ...DEFAULT_SCARF_FIELDS };
    const unparsedTargets: ColumnTarget[] = [];
    for (const name of READER_FIELD_NAMES) {
      const text = name === 'notes' ? getCell(cells, name) : toSingleLine(getCell(cells, name));
      if (text === '') continue;
      const { hasRemainder, ...values } = CELL_READERS[name](text, options, fields) ?? {
        hasRemainder: true,
      };
      Object.assign(fields, values);
      if (hasRemainder) unparsedTargets.push(name);
    }
    return { fields, unparsedTargets };
  }

  function labelCells(cells: readonly string[], targets: readonly ColumnTarget[]): string[] {
    return columns
      .filter((column) => cells[column.index] && targets.includes(column.target))
      .map((column) => `${column.header}: ${cells[column.index]}`);
  }

  return (row, enteredName) => {
    const exportedId = getCell(row.cells, 'id') || null;
    // In our own export, "n/a" and "Total" are text that the user typed.
    const cells = exportedId
      ? row.cells
      : row.cells.map((cell) => cell.replace(PLACEHOLDER_PATTERN, ''));
    const { fields, unparsedTargets } = readFields(cells);
    const noteLines = labelCells(cells, [
      'labelledNote',
      ...(mapping.keepsUnparsedValues ? unparsedTargets : []),
    ]);
    fields.notes = [fields.notes, noteLines.join('\n')].filter(Boolean).join('\n\n');
    fields.designName = enteredName ?? fields.designName;

    const problem =
      findLayoutProblem(row, table.headerRow) ??
      (exportedId || enteredName ? null : findLabelProblem(cells, fields)) ??
      findFieldProblem(fields, unparsedTargets);
    return {
      ...row,
      fields,
      exportedId,
      unparsedValues: labelCells(cells, unparsedTargets),
      problem,
    };
  };
}

/** Returns whether entering a name makes `row` importable. */
export function canNameRow({ problem }: ImportRow): boolean {
  return (
    problem === 'missing-name' ||
    problem === 'long-name' ||
    problem === 'total-row' ||
    problem === 'section-row'
  );
}

function findLayoutProblem({ cells }: CsvRow, headerRow: CsvRow | null): RowProblem | null {
  if (headerRow === null) return null;
  // An unquoted delimiter has shifted the cells, so their fields are unknown.
  if (cells.slice(headerRow.cells.length).some(Boolean)) return 'extra-cells';
  return headerRow.cells.every((header, index) => header === (cells[index] ?? ''))
    ? 'repeated-header'
    : null;
}

function findLabelProblem(cells: readonly string[], fields: ScarfFields): RowProblem | null {
  const values = cells.filter(Boolean);
  if (TOTAL_PATTERN.test(values[0] ?? '')) return 'total-row';
  return values.length === 1 && isSectionLabel(fields.designName) ? 'section-row' : null;
}

function findFieldProblem(
  fields: ScarfFields,
  unparsedTargets: readonly ColumnTarget[],
): RowProblem | null {
  if (fields.notes.length > MAX_NOTES_LENGTH) return 'long-notes';
  if (fields.designName !== '') return null;
  return unparsedTargets.includes('designName') ? 'long-name' : 'missing-name';
}
