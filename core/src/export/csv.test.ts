import fc from 'fast-check';
import Papa from 'papaparse';

import { createCsvFile } from './csv';
import { removeFormulaGuard } from './formulaGuard';
import { createTestEntries, createTestEntry } from '../../../test/utils/testEntries';

async function exportText(entries) {
  return new TextDecoder().decode(await createCsvFile(entries));
}

async function exportRows(entries) {
  return Papa.parse(await exportText(entries), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;
}

async function exportRow(fields) {
  const [row] = await exportRows([createTestEntry(fields)]);
  return row;
}

it('starts with the UTF-8 byte order mark', async () => {
  const bytes = await createCsvFile([]);

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('writes every field and the id', async () => {
  const row = await exportRow({
    id: '7c1e42a9-0000-4000-8000-000000000000',
    designName: 'Fête, "Été" 桜',
    designer: 'Inès Calderoux',
    size: 'other',
    sizeOther: '88 × 90 cm',
    material: 'silk-twill',
    season: 'spring-summer',
    year: 1974,
    status: 'rehome',
    acquiredOn: '2019-10-08',
    source: 'Venice',
    priceMinor: 180_550,
    currency: 'EUR',
    notes: 'First line\nSecond line',
  });

  expect(row).toEqual({
    'Design name': 'Fête, "Été" 桜',
    Designer: 'Inès Calderoux',
    Size: 'Other',
    'Other size': '88 × 90 cm',
    Material: 'Silk twill',
    Season: 'Spring–Summer',
    Year: '1974',
    Status: 'Rehome',
    'Acquired on': '2019-10-08',
    Source: 'Venice',
    Price: '1805.50',
    Currency: 'EUR',
    Notes: 'First line\nSecond line',
    'Silkfold ID': '7c1e42a9-0000-4000-8000-000000000000',
  });
});

it('leaves unrecorded fields empty', async () => {
  const entry = createTestEntry({ designName: 'Rose' });

  expect(await exportText([entry])).toContain(`\r\nRose,,,,,,,Keep,,,,,,${entry.id}\r\n`);
});

it('writes one row per scarf in the given order', async () => {
  const rows = await exportRows(createTestEntries(3));

  expect(rows.map((row) => row['Design name'])).toEqual(['Scarf 1', 'Scarf 2', 'Scarf 3']);
});

it.each([
  [0, 'EUR', '0.00'],
  [48_000, 'JPY', '48000'],
  [95_120, 'KWD', '95.12'],
  [999_999_999_999, 'USD', '9999999999.99'],
])('writes priceMinor %d in %s as %s', async (priceMinor, currency, expectedPrice) => {
  expect(await exportRow({ priceMinor, currency })).toMatchObject({ Price: expectedPrice });
});

it.each(['=1+1', '+44 20', '-ish', '@SUM(A1)', '＝1', '\t=1', "'=1", '=1\n+1'])(
  'guards %j with an apostrophe',
  async (notes) => {
    expect(await exportRow({ notes })).toMatchObject({ Notes: `'${notes}` });
  },
);

it('does not guard an apostrophe that precedes a letter', async () => {
  expect(await exportRow({ notes: "'Tis silk" })).toMatchObject({ Notes: "'Tis silk" });
});

it('quotes a cell that contains a semicolon', async () => {
  expect(await exportText([createTestEntry({ designName: 'Rose;=1+1' })])).toContain('"Rose;=1+1"');
});

it('parses back to the same text once the guard is removed', async () => {
  const characters = fc.constantFrom(...`'=+-@＝",;\t\r\n aé桜🧣`);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: characters }), async (notes) => {
      expect(removeFormulaGuard((await exportRow({ notes })).Notes)).toBe(notes);
    }),
    { seed: 1, numRuns: 500 },
  );
});
