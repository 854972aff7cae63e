import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

/** Returns a spreadsheet whose rows are named "Design 1" to "Design `rowCount`". */
export function generateCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    [
      `Design ${index + 1}`,
      `Designer ${index % 40}`,
      '90 x 90 cm',
      'Silk twill',
      1960 + (index % 60),
      `${13 + (index % 15)}/05/2021`,
      `€${100 + (index % 400)}.50`,
      `Colourway ${index % 12}`,
      '"Found on a wet afternoon in Venice, in a map drawer among the sea charts."',
    ].join(','),
  );
  return ['Name,Artist,Size,Fabric,Year,Bought,Paid,Colours,Notes', ...rows].join('\n');
}
