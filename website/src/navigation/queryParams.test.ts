import { EMPTY_FILTERS } from '@silkfold/core/collection/filters';
import { DEFAULT_QUERY } from '@silkfold/core/collection/query';

import { createQueryParams, parseQueryParams } from './queryParams';

test('writes no parameter for the default query', () => {
  expect(createQueryParams(DEFAULT_QUERY).toString()).toBe('');
});

test('round-trips a query that contains URL syntax and non-ASCII text', () => {
  const query = {
    searchText: '50% silk & 桜 #1 ',
    filters: { ...EMPTY_FILTERS, designer: ['smith, jones + co', 'жар'], year: ['1998'] },
    sortOrder: 'name',
  };

  const url = new URL(`https://silkfold.example/?${createQueryParams(query)}`);

  expect(parseQueryParams(url.searchParams)).toEqual(query);
});

test('uses the default sort order for an unknown one', () => {
  expect(parseQueryParams(new URLSearchParams('sort=price'))).toEqual(DEFAULT_QUERY);
});

test('keeps one of a repeated filter value', () => {
  const { filters } = parseQueryParams(new URLSearchParams('size=90&size=90'));

  expect(filters.size).toEqual(['90']);
});
