import { getDateQuestion, getMappingError } from '@silkfold/core/import/mappingText';

import { convertCsv, openCsv, previewCsv } from './importSession';
import { createFakeCoreServices } from '../../fakes/createFakeCoreServices';
import { loadTestStores } from '../../utils/loadTestStores';

function listTargets({ step }) {
  return step.mapping.columns.map((column) => column.target);
}

async function previewFields(session) {
  await session.showPreview();
  return session.step.rows.map((row) => row.fields);
}

it('suggests the closer header when two name one field', async () => {
  const session = await openCsv('Pattern,Item,Cost,Price\nFloral,Rose,10,15');

  expect(listTargets(session)).toEqual([
    'labelledNote',
    'designName',
    'labelledNote',
    'priceMinor',
  ]);
});

it('suggests the header whose bracketed text also names the field', async () => {
  const session = await openCsv('Name,Price (retail),Price (paid)\nRose,500,300');

  expect(listTargets(session)).toEqual(['designName', 'labelledNote', 'priceMinor']);
});

it.each([
  ['Year (bought)', 'labelledNote'],
  ['Year [of purchase]', 'labelledNote'],
  ['Année (achat)', 'labelledNote'],
  ['Jahr (gekauft)', 'labelledNote'],
  ['Year (approx.)', 'year'],
  ['Price (bought)', 'priceMinor'],
])('suggests for the header "%s" the target %s', async (header, expectedTarget) => {
  const session = await openCsv(`Name,${header}\nRose,2019`);

  expect(listTargets(session)).toEqual(['designName', expectedTarget]);
});

it('does not suggest a date or price field for a column of words', async () => {
  const session = await openCsv('Name,Bought,Cost\nRose,New,cheap');

  expect(listTargets(session)).toEqual(['designName', 'labelledNote', 'labelledNote']);
});

it('moves a column to the notes when another takes its field', async () => {
  const session = await openCsv('Name,Motif\nRose,Pivoine');

  session.setColumnTarget(1, 'designName');

  expect(await previewFields(session)).toMatchObject([
    { designName: 'Pivoine', notes: 'Name: Rose' },
  ]);
});

it('requires a column of design names', async () => {
  const { step } = await openCsv('Artist,Year\nInès,1998');

  expect(getMappingError(step.mapping)).toBe('Choose the column that holds the design names.');
});

it('leaves out a skipped column', async () => {
  const session = await openCsv('Name,Drawer,Colour\nRose,Top,Red');

  session.setColumnTarget(1, 'skip');

  expect(await previewFields(session)).toMatchObject([{ notes: 'Colour: Red' }]);
});

it('leaves out unparsed values when the user turns them off', async () => {
  const session = await openCsv('Name,Year\nRose,c. 1962');

  session.setOptions({ keepsUnparsedValues: false });

  expect(await previewFields(session)).toMatchObject([{ year: null, notes: '' }]);
});

it('applies the chosen currency only to prices that name none', async () => {
  const session = await openCsv('Name,Price\nRose,20\nPaon,€30');

  session.setOptions({ currency: 'CHF' });

  expect(await previewFields(session)).toMatchObject([{ currency: 'CHF' }, { currency: 'EUR' }]);
});

describe('without a recognised header', () => {
  it('imports the first row as a scarf', async () => {
    expect(await convertCsv('Rose,Red\nPaon,Green')).toMatchObject([
      { designName: 'Rose', notes: 'Column 2: Red' },
      { designName: 'Paon' },
    ]);
  });

  it('uses the first row as the header on request', async () => {
    const session = await openCsv('Nazwa,Kolor\nRóża,Czerwony');

    session.setHasHeaderRow(true);

    expect(await previewFields(session)).toMatchObject([
      { designName: 'Róża', notes: 'Kolor: Czerwony' },
    ]);
  });
});

describe('the date order', () => {
  const AMBIGUOUS_CSV = 'Name,Date\nRose,03/04/2021\nPaon,01/02/2020';

  it('is asked with both readings of one date', async () => {
    const { step } = await openCsv(AMBIGUOUS_CSV);

    expect(getDateQuestion(step.mapping)).toMatchObject({
      title: 'Which date is 03/04/2021?',
      options: [{ example: '3 April 2021' }, { example: '4 March 2021' }],
    });
  });

  it('applies to the whole column', async () => {
    const session = await openCsv(AMBIGUOUS_CSV);

    session.setOptions({ dateOrder: 'month-first' });

    expect(await previewFields(session)).toMatchObject([
      { acquiredOn: '2021-03-04' },
      { acquiredOn: '2020-01-02' },
    ]);
  });

  it('is not asked when one date proves it', async () => {
    const { step } = await openCsv(`${AMBIGUOUS_CSV}\nCarpes,12/25/2019`);

    expect(step.mapping).toMatchObject({ dateOrder: 'month-first', ambiguousDate: null });
  });

  it('is asked when the column has both orders', async () => {
    const { step } = await openCsv(`${AMBIGUOUS_CSV}\nCarpes,12/25/2019\nCiel,25/12/2019`);

    expect(getMappingError(step.mapping)).toBe('Choose whether the day or the month comes first.');
  });
});

describe('in a region that writes the year first', () => {
  async function openCsvInJapan(content) {
    const region = { locale: 'ja-JP', regionCode: 'JP', currencyCode: 'JPY' };
    return openCsv(content, await loadTestStores({ services: createFakeCoreServices({ region }) }));
  }

  it('asks whether 21/05/22 starts with its year or its day', async () => {
    const { step } = await openCsvInJapan('Name,Date\nRose,21/05/22');

    expect(getDateQuestion(step.mapping).options).toMatchObject([
      { value: 'year-first', example: '22 May 2021' },
      { value: 'day-first', example: '21 May 2022' },
    ]);
  });

  it('applies year-first only to dates without a four-digit year', async () => {
    const session = await openCsvInJapan('Name,Date\nRose,19/12/03\nPaon,22/05/2021');

    session.setOptions({ dateOrder: 'year-first' });

    expect(await previewFields(session)).toMatchObject([
      { acquiredOn: '2019-12-03' },
      { acquiredOn: '2021-05-22' },
    ]);
  });

  it('does not ask when the last number is too short for a year', async () => {
    const { step } = await openCsvInJapan('Name,Date\nRose,21/5/3');

    expect(step.mapping).toMatchObject({ dateOrder: 'year-first', ambiguousDate: null });
  });
});

it.each([
  ['long-name', `${'x'.repeat(121)},`],
  ['long-notes', `Rose,${'x'.repeat(10_001)}`],
  ['extra-cells', 'Rose,Red, with a pull'],
  ['repeated-header', 'Name,Notes'],
  ['total-row', 'Total,12 scarves'],
])('lists a row with the problem %s', async (problem, line) => {
  const { step } = await previewCsv(`Name,Notes\nPaon,\n${line}`);

  expect(step.groups.invalid).toMatchObject([{ rowNumber: 3, problem }]);
});

it.each(['=====', '```'])('does not import the divider row %s as a scarf', async (line) => {
  const { step } = await previewCsv(`Name,Price\nRose,20\n${line}`);

  expect(step.groups.ready).toMatchObject([{ rowNumber: 2 }]);
});

it.each(['Total spent:', 'Total général :', 'Summe', 'Gesamt', '合計'])(
  'lists the row "%s" as a total',
  async (label) => {
    const { step } = await previewCsv(`Name,Price\nTotal Eclipse,20\n${label},20`);

    expect(step.groups.invalid).toMatchObject([{ rowNumber: 3, problem: 'total-row' }]);
  },
);

describe('a section row', () => {
  it.each(['WISH LIST', '--- For sale ---', 'Sold', '90 cm', 'From my mother:'])(
    'is listed when it holds only "%s"',
    async (label) => {
      const { step } = await previewCsv(`Name,Price\nRose,\n${label},\nPaon,20`);

      expect(step.groups.invalid).toMatchObject([{ rowNumber: 3, problem: 'section-row' }]);
    },
  );

  it('is not a scarf that has the same name and another value', async () => {
    const { step } = await previewCsv('Name,Price\nGrail,20');

    expect(step.groups.ready).toHaveLength(1);
  });

  it('is imported once the user confirms its name', async () => {
    const session = await previewCsv('Name,Price\nGrail,');

    session.setRowName(2, 'Grail');

    expect(session.step.groups.ready).toMatchObject([{ fields: { designName: 'Grail' } }]);
  });
});

it('keeps an over-long name in the notes when the row is named', async () => {
  const longName = 'x'.repeat(121);
  const session = await previewCsv(`Name\n${longName}`);

  session.setRowName(2, 'Rose');

  expect(session.step.groups.ready).toMatchObject([
    { fields: { designName: 'Rose', notes: `Name: ${longName}` } },
  ]);
});

it('keeps an entered name when the mapping changes', async () => {
  const session = await previewCsv('Name,Year\nPaon,1998\n,2005');
  session.setRowName(3, 'Rose');

  session.showMapping();
  session.setColumnTarget(1, 'skip');

  expect(await previewFields(session)).toMatchObject([
    { designName: 'Paon' },
    { designName: 'Rose', year: null },
  ]);
});
