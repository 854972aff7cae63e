import fc from 'fast-check';

import { DEFAULT_QUERY, runQuery } from './query';
import { sortEntries } from './sort';
import { entriesArbitrary, queryArbitrary } from '../../../test/utils/queryArbitraries';
import { createTestEntries } from '../../../test/utils/testEntries';

function assertForAnyQuery(assertResult) {
  const property = fc.property(entriesArbitrary, queryArbitrary, (entries, query) => {
    const sortedEntries = sortEntries(entries, query.sortOrder);
    assertResult({
      firstTen: sortedEntries.slice(0, 10),
      free: runQuery(sortedEntries, query, false),
      premium: runQuery(sortedEntries, query, true),
    });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

it.each([
  [0, 0, 0],
  [10, 10, 0],
  [11, 10, 1],
  [5000, 10, 4990],
])(
  'of %d scarves, shows a free user %d and counts %d as locked',
  (scarfCount, visibleCount, lockedCount) => {
    const entries = createTestEntries(scarfCount);

    expect(runQuery(entries, DEFAULT_QUERY, false)).toEqual({
      visibleEntries: entries.slice(0, visibleCount),
      lockedCount,
    });
  },
);

it('shows a Premium user all of 5,000 scarves', () => {
  expect(runQuery(createTestEntries(5000), DEFAULT_QUERY, true).visibleEntries).toHaveLength(5000);
});

it('only counts a search match outside the first ten', () => {
  const result = runQuery(
    createTestEntries(12),
    { ...DEFAULT_QUERY, searchText: 'scarf 12' },
    false,
  );

  expect(result).toEqual({ visibleEntries: [], lockedCount: 1 });
});

it('shows a free user exactly the matches within the first ten, for any query', () => {
  assertForAnyQuery(({ firstTen, free, premium }) => {
    expect(free.visibleEntries).toEqual(
      premium.visibleEntries.filter((entry) => firstTen.includes(entry)),
    );
  });
});

it('makes visible plus locked equal what Premium sees, for any query', () => {
  assertForAnyQuery(({ free, premium }) => {
    expect(free.visibleEntries.length + free.lockedCount).toBe(premium.visibleEntries.length);
  });
});
