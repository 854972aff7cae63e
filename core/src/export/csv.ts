import Papa from 'papaparse';

import { CSV_COLUMN_NAMES, CSV_HEADERS, type CsvColumnName } from './csvColumns';
import { addFormulaGuard } from './formulaGuard';
import { MATERIAL_LABELS, SEASON_LABELS, SIZE_LABELS, STATUS_LABELS } from '../scarf/labels';
import { formatPriceInput } from '../scarf/money';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { processInTimeSlices, type TaskOptions } from '../utils/timeSlices';

// Without the byte order mark, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const DECIMAL_POINT_LOCALE = 'en-GB';

/** Returns a UTF-8 CSV file with a header row and one row for each of `entries`. */
export async function createCsvFile(
  entries: readonly ScarfEntry[],
  taskOptions: TaskOptions = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const lines = [formatLine(Object.values(CSV_HEADERS))];
  await processInTimeSlices(entries, taskOptions, ({ scarf }) =>
    lines.push(formatLine(listCells(scarf))),
  );
  return new TextEncoder().encode(BYTE_ORDER_MARK + lines.join(''));
}

function formatLine(cells: string[]): string {
  return `${Papa.unparse([cells], { quotes: needsQuotes })}\r\n`;
}

// A spreadsheet that splits on semicolons or tabs would start an unguarded cell after one.
function needsQuotes(cell: string): boolean {
  return /[;\t]/.test(cell);
}

function listCells(scarf: Scarf): string[] {
  const { size, material, season, year, status, priceMinor, currency } = scarf;
  const hasPrice = priceMinor !== null && currency !== null;
  const cells: Record<CsvColumnName, string | null> = {
    ...scarf,
    size: size && SIZE_LABELS[size],
    material: material && MATERIAL_LABELS[material],
    season: season === 'none' ? null : SEASON_LABELS[season],
    year: year?.toString() ?? null,
    status: STATUS_LABELS[status],
    priceMinor: hasPrice ? formatPriceInput(priceMinor, currency, DECIMAL_POINT_LOCALE) : null,
  };
  return CSV_COLUMN_NAMES.map((name) => addFormulaGuard(cells[name] ?? ''));
}
