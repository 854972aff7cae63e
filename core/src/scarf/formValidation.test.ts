import fc from 'fast-check';
import * as v from 'valibot';

import { DEFAULT_SCARF_FIELDS, pickScarfFields, scarfFieldsSchema } from './fields';
import { createScarfResolver } from './formValidation';
import { toFormValues } from './formValues';
import { SAMPLE_SCARVES } from '../../../dev/data/sampleScarves';

const TIME = Date.UTC(2025, 5, 15);

function resolveForm(changes, locale = 'en-GB') {
  const fields = { ...DEFAULT_SCARF_FIELDS, designName: 'Rose' };
  const values = { ...toFormValues(fields, { locale, defaultCurrency: 'EUR' }), ...changes };
  return createScarfResolver({ region: { locale }, getTime: () => TIME })(values);
}

function resolveAgain(fields, locale = 'en-GB') {
  return resolveForm(toFormValues(fields, { locale, defaultCurrency: 'GBP' }), locale).values;
}

it('accepts a name alone and guesses nothing else', () => {
  expect(resolveForm({}).values).toEqual({ ...DEFAULT_SCARF_FIELDS, designName: 'Rose' });
});

it('returns every sample scarf unchanged when its form is saved untouched', () => {
  const samples = SAMPLE_SCARVES.map((scarf) =>
    pickScarfFields({ ...DEFAULT_SCARF_FIELDS, ...scarf }),
  );

  expect(samples.map((fields) => resolveAgain(fields))).toEqual(samples);
});

it.each([
  [{ designName: '  Rose\ndes Vents ' }, { designName: 'Rose des Vents' }],
  [{ designer: '   ' }, { designer: null }],
  [{ notes: ' One\r\n\nTwo\n' }, { notes: 'One\n\nTwo' }],
  [{ year: '1930' }, { year: 1930 }],
  [{ year: ' 2026 ' }, { year: 2026 }],
  [{ year: '１９９８' }, { year: 1998 }],
  [{ size: 'other', sizeOther: '55 cm' }, { sizeOther: '55 cm' }],
  [{ size: '90', sizeOther: '55 cm' }, { sizeOther: null }],
  [{ acquiredOn: '1965-06-03' }, { acquiredOn: '1965-06-03' }],
  [{ status: 'want', acquiredOn: '2024-02-29' }, { acquiredOn: '2024-02-29' }],
  [{ price: '48000', currency: 'JPY' }, { priceMinor: 48000 }],
  [{ price: '95.12', currency: 'KWD' }, { priceMinor: 95120 }],
  [{ price: '19.99' }, { priceMinor: 1999, currency: 'EUR' }],
  [{ price: '0' }, { priceMinor: 0, currency: 'EUR' }],
  [{ price: ' ' }, { priceMinor: null, currency: null }],
])('converts %j to %j', (changes, expectedFields) => {
  expect(resolveForm(changes).values).toMatchObject(expectedFields);
});

it.each([
  ['designName', ' ', 'Give this scarf a name'],
  ['year', '1929', 'Enter a year from 1930 to 2026'],
  ['year', '2027', 'Enter a year from 1930 to 2026'],
  ['year', '98', 'Enter a year from 1930 to 2026'],
  ['year', '2e3', 'Enter a year from 1930 to 2026'],
  ['acquiredOn', '2023-02-29', 'Check the day, month and year'],
  ['acquiredOn', '0202-05-01', 'Choose a date from 1930 to 2026'],
  ['price', '12.345', 'Use at most 2 decimals, such as 1250.00'],
  ['price', '-5', 'The price must be 0 or more'],
  ['price', 'abc', 'Enter just the amount, such as 1250.00'],
  ['price', '99999999999999', 'That price is too large'],
])('rejects %s %j with "%s"', (name, text, message) => {
  expect(resolveForm({ [name]: text }).errors).toEqual({ [name]: { type: 'validate', message } });
});

it('names the currency when it has no decimals', () => {
  const { errors } = resolveForm({ price: '480.50', currency: 'JPY' });

  expect(errors.price.message).toBe('JPY has no decimals. Enter a whole amount, such as 1250');
});

it('keeps 1.250,50 in de-DE through two saves', () => {
  const firstFields = resolveForm({ price: '1.250,50' }, 'de-DE').values;
  const secondFields = resolveAgain(firstFields, 'de-DE');

  expect([firstFields.priceMinor, secondFields.priceMinor]).toEqual([125050, 125050]);
});

describe.each([
  ['designName', 120],
  ['designer', 200],
  ['sizeOther', 200],
  ['source', 200],
  ['notes', 10_000],
])('%s', (name, maxLength) => {
  it(`accepts ${maxLength} characters`, () => {
    const { values } = resolveForm({ size: 'other', [name]: 'x'.repeat(maxLength) });

    expect(values[name]).toHaveLength(maxLength);
  });

  it('reports one character more without cutting it', () => {
    const { errors } = resolveForm({ size: 'other', [name]: 'x'.repeat(maxLength + 1) });

    expect(errors[name].message).toMatch(/^Keep this to [\d,]+ characters\. It has [\d,]+1$/);
  });
});

it('accepts only fields that the stored schema can read back', () => {
  const changesArbitrary = fc.record(
    {
      designName: fc.string({ unit: 'binary', maxLength: 70, size: 'max' }),
      year: fc.stringMatching(/^[12][09]\d{1,3}$/),
      acquiredOn: fc.stringMatching(/^20[0-3]\d-[01]\d-[0-3]\d$/),
      price: fc.stringMatching(/^[\d., ]{0,15}$/),
    },
    { requiredKeys: [] },
  );

  const acceptedFields = fc
    .sample(changesArbitrary, { seed: 1, numRuns: 5000 })
    .map((changes) => resolveForm(changes).values)
    .filter((fields) => 'designName' in fields);

  expect(acceptedFields.length).toBeGreaterThan(100);
  expect(acceptedFields.filter((fields) => !v.is(scarfFieldsSchema, fields))).toEqual([]);
});
