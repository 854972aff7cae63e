import { convertCsv } from './importSession';

async function convertCell(header, text) {
  const [fields] = await convertCsv(`Name\t${header}\nRose\t${text}`);
  return fields;
}

it.each([
  '2021-05-22',
  '2021/5/22',
  '20210522',
  '2021-05-22T23:30:00Z',
  '22/05/2021',
  '5/22/21',
  '22.5.2021',
  '5/22/2021 12:00:00 AM',
  '22-May-21',
  '22nd of May 2021',
  'Saturday, May 22, 2021',
  '22. Mai 2021',
  '2021年5月22日',
  '21年5月22日',
  '44338',
])('reads the date %s', async (text) => {
  expect(await convertCell('Date', text)).toMatchObject({ acquiredOn: '2021-05-22', notes: '' });
});

it('puts a two-digit year that would be in the future into the previous century', async () => {
  expect((await convertCell('Date', '3 Jun 65')).acquiredOn).toBe('1965-06-03');
});

it.each([
  ['285', 28500, 'GBP'],
  ['0', 0, 'GBP'],
  ['.50', 50, 'GBP'],
  ['£1,250', 125000, 'GBP'],
  ['1.250,50 €', 125050, 'EUR'],
  ['1 250,5 euros', 125050, 'EUR'],
  ['285,- €', 28500, 'EUR'],
  ["CHF 1'250.50", 125050, 'CHF'],
  ['$19.99', 1999, 'USD'],
  ['$19.99 CAD', 1999, 'CAD'],
  ['HK$3,200', 320000, 'HKD'],
  ['¥48,000.00', 48000, 'JPY'],
  ['95.12 kwd', 95120, 'KWD'],
  ['285.5000', 28550, 'GBP'],
])('reads the price %s', async (text, priceMinor, currency) => {
  expect(await convertCell('Price', text)).toMatchObject({ priceMinor, currency, notes: '' });
});

it.each(['Price (€)', 'price_eur', 'Price in EUR', 'Price€', 'Price（EUR）'])(
  'takes the currency from the header %s',
  async (header) => {
    expect(await convertCell(header, '285')).toMatchObject({ priceMinor: 28500, currency: 'EUR' });
  },
);

it('does not read "all in" in a header as a currency code', async () => {
  expect((await convertCell('Price (all in)', '285')).currency).toBe('GBP');
});

it('reads a dollar sign as the dollar in the currency column', async () => {
  expect(await convertCell('Price\tCurrency', '$20\taud')).toMatchObject({
    currency: 'AUD',
    notes: '',
  });
});

it('does not give the default currency to a price in an unknown one', async () => {
  expect(await convertCell('Price\tCurrency', '900\tFrancs')).toMatchObject({
    priceMinor: null,
    notes: 'Price: 900\nCurrency: Francs',
  });
});

it('reads 1.250 as grouped in a column with decimal commas', async () => {
  expect(await convertCsv('Name;Price\nRose;1.250\nPaon;12,50')).toMatchObject([
    { priceMinor: 125000 },
    { priceMinor: 1250 },
  ]);
});

it.each([
  ['Size', '90cm', { size: '90' }],
  ['Size', '90 cm × 90 cm', { size: '90' }],
  ['Size', 'Carré 70', { size: '70' }],
  ['Size', '36" x 36"', { size: '90' }],
  ['Size', '140.0', { size: '140' }],
  ['Size', 'Gavroche', { size: '45' }],
  ['Size', '90 x 180', { size: 'other', sizeOther: '90 x 180' }],
  ['Size', '45 inches', { size: 'other', sizeOther: '45 inches' }],
  ['Size (in)', '36x36', { size: '90' }],
  ['Size in inches', '45', { size: 'other', sizeOther: '45 in' }],
  ['Size (in)', '70 cm', { size: '70' }],
  ['Size in cm', '45', { size: '45' }],
  ['Material', '100% silk twill', { material: 'silk-twill' }],
  ['Material', 'Chiffon', { material: 'silk-mousseline' }],
  ['Material', 'Silk & Cashmere', { material: 'cashmere-silk' }],
  ['Season', 'S/S', { season: 'spring-summer' }],
  ['Season', 'Automne-Hiver', { season: 'autumn-winter' }],
  ['Season', 'FW19', { season: 'autumn-winter', year: 2019 }],
  ['Season', '２０１９ＳＳ', { season: 'spring-summer', year: 2019 }],
  ['Status', 'For sale', { status: 'rehome' }],
  ['Status', 'WISHLIST', { status: 'want' }],
  ['Status', 'maybe', { status: 'unsure' }],
  ['Year', '2,005', { year: 2005 }],
  ['Year', '2005.0', { year: 2005 }],
  ['Designer', 'N/A', { designer: null }],
  ['Designer', '"Inès\nCalderoux"', { designer: 'Inès Calderoux' }],
])('reads the %s %j', async (header, text, expected) => {
  expect(await convertCell(header, text)).toMatchObject({ ...expected, notes: '' });
});

it.each([
  ['Date', '31/02/2021', { acquiredOn: null }],
  ['Date', 'May 2021', { acquiredOn: null }],
  ['Date', '05/04/1921', { acquiredOn: null }],
  ['Price', '-5', { priceMinor: null }],
  ['Price', '(5)', { priceMinor: null }],
  ['Price', '12.345', { priceMinor: null }],
  ['Price', '200-250', { priceMinor: null }],
  ['Price', '2k', { priceMinor: null }],
  ['Year', '1850', { year: null }],
  ['Material', 'Silk', { material: null }],
  ['Material', '70% cashmere, 30% silk', { material: 'cashmere-silk' }],
  ['Material', 'Wool blend', { material: 'wool' }],
  ['Season', 'AW 2019/20', { season: 'autumn-winter', year: null }],
  ['Status', 'Lent to Anna', { status: 'keep' }],
  ['Status', 'Sold', { status: 'rehome' }],
  ['Status', 'Given away in 2019', { status: 'rehome' }],
  ['Status', 'Sold out', { status: 'keep' }],
  ['Source', 'x'.repeat(201), { source: null }],
])('keeps the %s "%s" in the notes', async (header, text, expected) => {
  expect(await convertCell(header, text)).toMatchObject({
    ...expected,
    notes: `${header}: ${text}`,
  });
});
