import { SORT_ORDERS } from '@silkfold/core/collection/sort';
import { SCARF_SEASONS, SCARF_STATUSES } from '@silkfold/core/scarf/fields';
import fc from 'fast-check';

import { createTestEntry } from './testEntries';

// The value sets are small, so that ties and matches are frequent.
const scarfArbitrary = fc.record({
  id: fc.noShrink(fc.noBias(fc.uuid())),
  designName: fc.constantFrom('Rose', 'Rosé d’Été', 'Paon', 'Carpes'),
  designer: fc.constantFrom(null, 'Inès', 'ines', 'Odile'),
  size: fc.constantFrom(null, '70', '90'),
  season: fc.constantFrom(...SCARF_SEASONS),
  status: fc.constantFrom(...SCARF_STATUSES),
  year: fc.constantFrom(null, 1998, 2005),
  acquiredOn: fc.constantFrom(null, '2019-10-08', '2021-05-22'),
  createdAt: fc.nat(5),
});

export const entriesArbitrary = fc.array(
  scarfArbitrary.map((scarf) => createTestEntry(scarf)),
  { maxLength: 40, size: 'max' },
);

function createSelectionArbitrary(values) {
  return fc.oneof({ arbitrary: fc.constant([]), weight: 3 }, fc.subarray([...values]));
}

export const queryArbitrary = fc.record({
  searchText: fc.constantFrom('', 'rose', 'ete', 'o', 'paon ines'),
  sortOrder: fc.constantFrom(...SORT_ORDERS),
  filters: fc.record({
    status: createSelectionArbitrary(SCARF_STATUSES),
    size: createSelectionArbitrary(['70', '90']),
    designer: createSelectionArbitrary(['ines', 'odile']),
    season: createSelectionArbitrary(SCARF_SEASONS),
    year: createSelectionArbitrary(['1998', '2005']),
  }),
});
