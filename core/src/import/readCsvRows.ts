import Papa from 'papaparse';

import { CsvFileError } from './CsvFileError';
import { countKnownHeaders } from './headers';
import type { ReadableFile } from './readableFile';
import { removeFormulaGuard } from '../export/formulaGuard';
import { yieldToEventLoop } from '../utils/batches';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 20_000;
/** The header is looked for in this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f]/g;
const CHUNK_LENGTH = 128 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: readonly string[];
}

/** Returns the non-empty rows of `file`, with trimmed cells. */
export async function readCsvRows(file: ReadableFile): Promise<CsvRow[]> {
  if (file.byteLength > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new CsvFileError(
      'too-large',
      `byteLength ${file.byteLength} exceeds ${MAX_FILE_MEGABYTES} MB`,
    );
  }
  const text = decodeText(await file.readBytes(0, file.byteLength))
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n');
  return parseRows(text);
}

function parseRows(text: string): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  async function addChunk({ data, errors }: Papa.ParseResult<string[]>): Promise<void> {
    // An error beyond `data` is in a row that the chunk cut short, which the next chunk parses again.
    const error = errors.find(({ row = 0 }) => row < data.length);
    // After a stray quote, the following rows would merge into one cell.
    if (error)
      throw new CsvFileError('invalid-quotes', error.message, rowNumber + (error.row ?? 0) + 1);
    for (const rawCells of data) {
      rowNumber += 1;
      const cells = rawCells.map((cell) => cell && removeFormulaGuard(cell).trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    }
    assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    await yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: detectDelimiter(text.slice(0, CHUNK_LENGTH)),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addChunk(results).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new CsvFileError('too-many-rows', `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('not-utf8', 'The bytes are not valid UTF-8');
  }
}

/** Papa's own delimiter detection fails on a title row and on decimal commas. */
function detectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const splitRows = rows.filter((cells) => cells.length > 1);
    const knownHeaderCount = Math.max(0, ...rows.map(countKnownHeaders));
    const isHeaderSplit = splitRows.some((cells) => countKnownHeaders(cells) === knownHeaderCount);
    return {
      delimiter,
      knownHeaderCount,
      splitRowCount: isHeaderSplit ? splitRows.length : -splitRows.length,
    };
  });
  // Under a single heading, the best delimiter is the one that splits the fewest rows.
  return candidates.sort(
    (left, right) =>
      right.knownHeaderCount - left.knownHeaderCount || right.splitRowCount - left.splitRowCount,
  )[0]?.delimiter;
}
