/** The rows of the spreadsheet that illustrates the import, headings first. */
export const EXAMPLE_SHEET_ROWS = [
  ['Design', 'Size', 'Year'],
  ['Cœur de Pivoine', '90', '2005'],
  ['Carte du Ciel', '90', '1998'],
  ['La Parade du Paon', '140', '2019'],
  ['Rose des Vents', '70', '1974'],
] as const;
