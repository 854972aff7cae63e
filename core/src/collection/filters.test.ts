import { getFilterOptions } from './filterOptions';
import { EMPTY_FILTERS, filterEntries } from './filters';
import { createTestEntry, getDesignNames } from '../../../test/utils/testEntries';

const entries = [
  createTestEntry({ designName: 'A', designer: 'Inès', year: 1998 }),
  createTestEntry({ designName: 'B', designer: 'INES', year: 2005 }),
  createTestEntry({ designName: 'C', designer: 'Anselm', year: 2005 }),
  createTestEntry({ designName: 'D' }),
];

it('combines the values of one field with OR', () => {
  expect(
    getDesignNames(filterEntries(entries, { ...EMPTY_FILTERS, year: ['1998', '2005'] })),
  ).toEqual(['A', 'B', 'C']);
});

it('combines fields with AND', () => {
  expect(
    getDesignNames(
      filterEntries(entries, { ...EMPTY_FILTERS, year: ['2005'], designer: ['ines'] }),
    ),
  ).toEqual(['B']);
});

it('lists designers that differ only in case or accents as one option', () => {
  expect(getFilterOptions(entries).designer).toEqual([
    { value: 'ines', label: 'Inès', count: 2 },
    { value: 'anselm', label: 'Anselm', count: 1 },
  ]);
});

it('lists years newest first', () => {
  expect(getFilterOptions(entries).year.map((option) => option.label)).toEqual(['2005', '1998']);
});
