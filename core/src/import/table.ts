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

interface HeaderCandidate {
  /** The number of non-empty cells. */
  cellCount: number;
  /** The number of cells that name a field. */
  knownCount: number;
}

/** Returns the index of the header in `rows`, or -1 when no heading is recognised. */
export function findHeaderIndex(rows: readonly CsvRow[]): number {
  const candidates = listHeaderCandidates(rows);
  // Values such as "Scarf" and "Boutique" name fields too. A header is wider than any title above it.
  const scores = candidates.map((row, index) => {
    const isWidest = candidates.slice(0, index).every(({ cellCount }) => cellCount < row.cellCount);
    return isWidest || isDefiniteHeader(row) ? row.knownCount : 0;
  });
  const maxScore = Math.max(...scores);
  if (maxScore > 1) return scores.indexOf(maxScore);

  // One known word can also be a title or a value, so it counts only where a header would be.
  const firstWideIndex = candidates.findIndex((row) => row.cellCount > 1);
  const knownCounts = candidates.map((row) => row.knownCount);
  return knownCounts.lastIndexOf(1, firstWideIndex < 0 ? 1 : firstWideIndex);
}

/** Ends one row after the first definite header, which may only label groups of columns. */
function listHeaderCandidates(rows: readonly CsvRow[]): HeaderCandidate[] {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => ({
    cellCount: cells.filter(Boolean).length,
    knownCount: countKnownHeaders(cells),
  }));
  const definiteIndex = candidates.findIndex(isDefiniteHeader);
  return definiteIndex < 0 ? candidates : candidates.slice(0, definiteIndex + 2);
}

function isDefiniteHeader({ cellCount, knownCount }: HeaderCandidate): boolean {
  return knownCount > Math.max(1, cellCount / 2);
}

export function createTable(allRows: readonly CsvRow[], headerIndex: number): CsvTable {
  const headerRow = allRows[headerIndex] ?? null;
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0)
    throw new CsvFileError('no-rows', `No row after headerIndex ${headerIndex}`);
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
    throw new CsvFileError(
      'too-many-columns',
      `columns.length ${columns.length} exceeds ${MAX_COLUMN_COUNT}`,
    );
  }
  return { headerRow, titleRowCount: Math.max(0, headerIndex), rows, columns };
}
