import { CsvFileError } from './CsvFileError';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './readCsvRows';
import { MAX_COLUMN_COUNT } from './table';
import { formatNumber } from '../content/counts';
import type { TitledMessage } from '../content/titledMessage';

export const UNREADABLE_FILE_TEXT: TitledMessage = {
  title: 'That file couldn’t be opened',
  message:
    'Check that it has finished downloading and that this device has free space, then choose it again.',
};

export function getFileErrorText(error: unknown): TitledMessage {
  if (!(error instanceof CsvFileError)) return UNREADABLE_FILE_TEXT;
  switch (error.reason) {
    case 'too-large':
      return {
        title: `That file is over ${MAX_FILE_MEGABYTES} MB`,
        message:
          'Save the sheet as CSV, which leaves pictures out, or split it into smaller files.',
      };
    case 'too-many-rows':
      return {
        title: `That file has over ${formatNumber(MAX_ROW_COUNT)} rows`,
        message: 'Split it into smaller files, each with the headings, and import them in turn.',
      };
    case 'too-many-columns':
      return {
        title: `That file has over ${MAX_COLUMN_COUNT} columns`,
        message: 'Give each scarf a row, remove the columns you don’t need and save it as CSV.',
      };
    case 'not-utf8':
      return {
        title: 'That file isn’t UTF-8 text',
        message:
          'Open it in Excel, Numbers or Google Sheets, save or export it as “CSV UTF-8”, and choose the new file.',
      };
    case 'no-rows':
      return {
        title: 'That file has no scarves in it',
        message: 'Check that you saved the right sheet, with one row for each scarf.',
      };
    case 'invalid-quotes':
      return {
        title: `Row ${error.rowNumber} has a stray quotation mark`,
        message:
          'The rows after it can’t be told apart. Remove the mark, or save the file again as CSV from your spreadsheet.',
      };
  }
}
