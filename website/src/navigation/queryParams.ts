import { EMPTY_FILTERS, FILTER_FIELDS } from '@silkfold/core/collection/filters';
import { DEFAULT_QUERY, type CollectionQuery } from '@silkfold/core/collection/query';
import { SORT_ORDERS } from '@silkfold/core/collection/sort';

export function parseQueryParams(params: URLSearchParams): CollectionQuery {
  const filters = { ...EMPTY_FILTERS };
  for (const field of FILTER_FIELDS) filters[field] = [...new Set(params.getAll(field))];
  return {
    searchText: params.get('q') ?? '',
    filters,
    sortOrder: SORT_ORDERS.find((order) => order === params.get('sort')) ?? DEFAULT_QUERY.sortOrder,
  };
}

/** Omits default values, and writes the others in a fixed order. */
export function createQueryParams(query: Partial<CollectionQuery>): URLSearchParams {
  const { searchText, filters, sortOrder } = { ...DEFAULT_QUERY, ...query };
  const params = new URLSearchParams();
  if (searchText !== '') params.set('q', searchText);
  for (const field of FILTER_FIELDS) filters[field].forEach((value) => params.append(field, value));
  if (sortOrder !== DEFAULT_QUERY.sortOrder) params.set('sort', sortOrder);
  return params;
}

export function getCollectionPath(query: Partial<CollectionQuery>): string {
  return `/?${createQueryParams(query)}`;
}
