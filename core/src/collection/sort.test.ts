import fc from 'fast-check';

import { insertSortedEntries, removeSortedEntries, SORT_ORDERS, sortEntries } from './sort';
import { entriesArbitrary } from '../../../test/utils/queryArbitraries';
import { createTestEntry, getDesignNames } from '../../../test/utils/testEntries';

const entries = [
  createTestEntry({ designName: 'Zèbre', acquiredOn: '2019-05-01', year: 2010, createdAt: 1 }),
  createTestEntry({ designName: 'été', acquiredOn: '2021-05-01', year: 1998, createdAt: 2 }),
  createTestEntry({ designName: 'No. 2', createdAt: 3 }),
  createTestEntry({ designName: 'No. 10', createdAt: 4 }),
];

it.each([
  ['newest-acquired', ['été', 'Zèbre', 'No. 10', 'No. 2']],
  ['oldest-acquired', ['Zèbre', 'été', 'No. 10', 'No. 2']],
  ['recently-added', ['No. 10', 'No. 2', 'été', 'Zèbre']],
  ['name', ['été', 'No. 2', 'No. 10', 'Zèbre']],
  ['year', ['Zèbre', 'été', 'No. 10', 'No. 2']],
])('sorts by %s', (sortOrder, expected) => {
  expect(getDesignNames(sortEntries(entries, sortOrder))).toEqual(expected);
});

it('breaks a tie in createdAt by id', () => {
  const tiedEntries = [
    createTestEntry({ id: 'b', createdAt: 1 }),
    createTestEntry({ id: 'a', createdAt: 1 }),
  ];

  expect(sortEntries(tiedEntries, 'year').map((entry) => entry.id)).toEqual(['a', 'b']);
});

it('inserts entries in the order that a full sort gives', () => {
  const property = fc.property(
    entriesArbitrary,
    entriesArbitrary,
    fc.constantFrom(...SORT_ORDERS),
    (existing, added, sortOrder) => {
      const merged = insertSortedEntries(sortEntries(existing, sortOrder), added, sortOrder);

      expect(merged).toEqual(sortEntries([...existing, ...added], sortOrder));
    },
  );

  fc.assert(property, { seed: 1 });
});

it('removes exactly the given entries from a sorted list', () => {
  const property = fc.property(
    entriesArbitrary,
    entriesArbitrary,
    fc.constantFrom(...SORT_ORDERS),
    (retained, removed, sortOrder) => {
      const sortedEntries = sortEntries([...retained, ...removed], sortOrder);

      expect(removeSortedEntries(sortedEntries, removed, sortOrder)).toEqual(
        sortEntries(retained, sortOrder),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
