import type { ScarfFieldName } from '../scarf/fields';

export type CsvColumnName = ScarfFieldName | 'id';

/** The header of each exported column, in column order. */
export const CSV_HEADERS: Readonly<Record<CsvColumnName, string>> = {
  designName: 'Design name',
  designer: 'Designer',
  size: 'Size',
  sizeOther: 'Other size',
  material: 'Material',
  season: 'Season',
  year: 'Year',
  status: 'Status',
  acquiredOn: 'Acquired on',
  source: 'Source',
  priceMinor: 'Price',
  currency: 'Currency',
  notes: 'Notes',
  id: 'Silkfold ID',
};

export const CSV_COLUMN_NAMES = Object.keys(CSV_HEADERS) as CsvColumnName[];
