type CsvFileErrorReason =
  'too-large' | 'too-many-rows' | 'too-many-columns' | 'not-utf8' | 'no-rows' | 'invalid-quotes';

/** The file as a whole cannot be imported. */
export class CsvFileError extends Error {
  readonly reason: CsvFileErrorReason;
  readonly rowNumber: number | null;

  constructor(reason: CsvFileErrorReason, message: string, rowNumber: number | null = null) {
    super(message);
    this.name = 'CsvFileError';
    this.reason = reason;
    this.rowNumber = rowNumber;
  }
}
