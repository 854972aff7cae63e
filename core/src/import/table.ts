import { CsvFileError } from './CsvFileError';
import { countKnownHeaders } from './headers';
import { assertRowCount, HEADER_SEARCH_ROW_COUNT, type CsvRow } from './readCsvRows';

export const MAX_COLUMN_COUNT = 200;

export interface CsvColumn {
  index: number;
  /** "Column 3" when the file gives none. */
  header: string;
  /** The non-empty cells, in row order. */
  values: readonly string[];
}

export interface CsvTable {
  headerRow: CsvRow | null;
  /** The number of non-empty rows above the header, which are not imported. */
  titleRowCount: number;
  rows: readonly CsvRow[];
  /** Only those that hold a value. */
  columns: readonly CsvColumn[];
}

/** Returns the index of the header in `rows`, or -1 when no heading is recognised. */
export function findHeaderIndex(rows: readonly CsvRow[]): number {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownCounts = leadingRows.map((row) => countKnownHeaders(row.cells));
  const maxKnownCount = Math.max(...knownCounts);
  if (maxKnownCount > 1) return knownCounts.indexOf(maxKnownCount);

  // One known word can also be a title or a value, so it counts only where a header would be.
  const firstWideIndex = leadingRows.findIndex((row) => row.cells.filter(Boolean).length > 1);
  return knownCounts.lastIndexOf(1, firstWideIndex < 0 ? 1 : firstWideIndex);
}

export function createTable(allRows: readonly CsvRow[], headerIndex: number): CsvTable {
  const headerRow = allRows[headerIndex] ?? null;
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) throw new CsvFileError('no-rows', 'The file has no data row');
  assertRowCount(rows.length);

  const valuesByIndex: string[][] = [];
  for (const row of rows) {
    row.cells.slice(0, headerRow?.cells.length).forEach((cell, index) => {
      if (cell !== '') (valuesByIndex[index] ??= []).push(cell);
    });
  }
  // flatMap skips the holes that empty columns leave.
  const columns = valuesByIndex.flatMap((values, index) => {
    const header = headerRow?.cells[index]?.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    return { index, header, values };
  });
  if (columns.length > MAX_COLUMN_COUNT) {
    throw new CsvFileError('too-many-columns', `${columns.length} columns exceed the limit`);
  }
  return { headerRow, titleRowCount: Math.max(0, headerIndex), rows, columns };
}
