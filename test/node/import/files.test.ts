import { getFileErrorText } from '@silkfold/core/import/fileErrorText';
import { strToU8, zipSync } from 'fflate';

import { convertCsv, openCsv, previewCsv } from './importSession';
import { readFixture } from '../../utils/importFiles';

describe('an untidy spreadsheet', () => {
  it('gives the expected fields', async () => {
    expect(await convertCsv(readFixture('untidy.csv'))).toMatchObject([
      {
        designName: 'Cœur de Pivoine',
        designer: 'Maëlle Orsavelle',
        size: '90',
        material: 'silk-twill',
        season: 'spring-summer',
        year: 2005,
        acquiredOn: '2021-05-22',
        priceMinor: 28500,
        currency: 'EUR',
        notes: 'Worn at a wedding;\nsmall pull near the hem\n\nColourway: Rose / sage',
      },
      {
        designName: 'La Parade du Paon',
        size: '140',
        material: 'cashmere-silk',
        season: 'autumn-winter',
        acquiredOn: '2022-12-03',
        priceMinor: 125050,
        currency: 'EUR',
        notes: 'Colourway: Emerald',
      },
      {
        size: 'other',
        sizeOther: '120 cm',
        year: null,
        priceMinor: null,
        notes: 'Year: c. 1962\nPaid: gift\nColourway: Bordeaux',
      },
      { designName: '', acquiredOn: '2025-10-04', priceMinor: 8800, currency: 'GBP' },
    ]);
  });

  it('lists the nameless row under its spreadsheet row number', async () => {
    const { step } = await previewCsv(readFixture('untidy.csv'));

    expect(step.groups.invalid).toMatchObject([{ rowNumber: 8, problem: 'missing-name' }]);
  });
});

it.each([
  ['commas', 'Name,Price\nRose,12.50'],
  ['semicolons and a decimal comma', 'Name;Price\nRose;12,50'],
  ['tabs', 'Name\tPrice\nRose\t12.50'],
  ['a byte order mark before a quote', '\ufeff"Name","Price"\r\n"Rose","12.50"\r\n'],
  ['carriage returns', 'Name,Price\rRose,12.50\r'],
  ['mixed line endings', 'Name,Price\r\nRose,12.50\n\n'],
  ['a delimiter hint', 'sep=;\nName;Price\nRose;12,50'],
  ['a title with commas', 'Scarves, shawls, stoles\n\nName;Price\nRose;12,50'],
  ['a title that is a known header', 'Scarves,\nName,Price\nRose,12.50'],
  ['a title as wide as the header', 'Owner,Anna\nName,Price\nRose,12.50'],
  ['labels over groups of columns', 'Design,,Bought\nName,Year,Price\nRose,,12.50'],
  ['other header spellings', ' DESIGN_NAME ,pricePaid\nRose,12.50'],
  ['empty columns', ',Name,,Price,\n,Rose,,12.50,'],
  ['padding and control characters', 'Name,Price\n\u00a0Rose\0 , 12.50 '],
])('reads a file with %s', async (_, content) => {
  expect(await convertCsv(content)).toMatchObject([
    { designName: 'Rose', priceMinor: 1250, notes: '' },
  ]);
});

it.each([
  ['values that name fields', 'Name,Kind,Origin,No.\nRose,Shawl,eBay,1\nPaon,Scarf,Boutique,2'],
  ['such values and no header', 'Rose,Shawl,eBay,1\nPaon,Scarf,Boutique,2'],
  ['a second, wider table', 'Name,Price\nRose,12\n\nName,Price,Shop\nPaon,13,eBay'],
])('keeps the first scarf of a file with %s', async (_, content) => {
  const [fields] = await convertCsv(content);

  expect(fields.designName).toBe('Rose');
});

it('keeps the commas in a single column of names', async () => {
  expect(await convertCsv('Name\nRose, Noire\nPaon')).toMatchObject([
    { designName: 'Rose, Noire' },
    { designName: 'Paon' },
  ]);
});

it.each([0, 1, 2, 3, 4, 5, 6])(
  'reads quoted cells across parser chunks at offset %i',
  async (offset) => {
    const notes = 'a"\n,é'.repeat(1500);
    const line = `Rose,"${notes.replaceAll('"', '""')}"\n`;

    const { step } = await openCsv(`${'\n'.repeat(offset)}Name,Notes\n${line.repeat(40)}`);

    expect(step.mapping.table.rows).toEqual(
      Array.from({ length: 40 }, (_, index) => ({
        rowNumber: offset + index + 2,
        cells: ['Rose', notes],
      })),
    );
  },
);

it('accepts exactly 20,000 rows', async () => {
  const { step } = await openCsv(`Name\n${'Rose\n'.repeat(20_000)}`);

  expect(step.mapping.table.rows).toHaveLength(20_000);
});

it.each([
  ['Windows-1252 text', Buffer.from('Name\nÉté', 'latin1'), 'That file isn’t UTF-8 text'],
  ['UTF-16 text', Buffer.from('\ufeffName\nRose', 'utf16le'), 'That file isn’t UTF-8 text'],
  [
    'a workbook',
    zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
    'That file isn’t UTF-8 text',
  ],
  ['an empty file', '', 'That file has no scarves in it'],
  ['a header alone', 'Name,Price\n,\n', 'That file has no scarves in it'],
  ['20,001 rows', `Name\n${'Rose\n'.repeat(20_001)}`, 'That file has over 20,000 rows'],
  [
    'a late stray quote',
    `Name\n${'Rose des Vents\n'.repeat(15_000)}"Paon" bleu\n"Ciel"\n`,
    'Row 15002 has a stray quotation mark',
  ],
  ['201 columns', 'a,'.repeat(201), 'That file has over 200 columns'],
  [
    'an unclosed quote',
    'Name,Year\nRose,1998\n"Paon,2005\nCarpes,2010',
    'Row 3 has a stray quotation mark',
  ],
])('rejects %s and names the cause', async (_, content, expectedTitle) => {
  const { step } = await openCsv(content);

  expect(getFileErrorText(step.error).title).toBe(expectedTitle);
});

it('rejects a file over 20 MB without reading it', async () => {
  const session = await openCsv('Name\nRose');
  const readBytes = jest.fn();

  await session.openFile({ name: 'large.csv', byteLength: 20 * 1024 * 1024 + 1, readBytes });

  expect(getFileErrorText(session.step.error).title).toBe('That file is over 20 MB');
  expect(readBytes).not.toHaveBeenCalled();
});
