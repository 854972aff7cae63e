import { listActiveFilters } from './activeFilters';
import { EMPTY_FILTERS } from './filters';
import { createTestEntry } from '../../../test/utils/testEntries';

const entries = [createTestEntry({ designer: 'Inès Calderoux' })];

it('labels each selected value as its option is labelled', () => {
  const filters = { ...EMPTY_FILTERS, size: ['90'], designer: ['ines calderoux'] };

  expect(listActiveFilters(filters, entries)).toEqual([
    { field: 'size', value: '90', label: '90 cm' },
    { field: 'designer', value: 'ines calderoux', label: 'Inès Calderoux' },
  ]);
});

it('lists a selected value that no scarf has, so that it can be removed', () => {
  expect(listActiveFilters({ ...EMPTY_FILTERS, year: ['1998'] }, entries)).toEqual([
    { field: 'year', value: '1998', label: '1998' },
  ]);
});
