import { findUnlockingSortOrder } from './findUnlockingSortOrder';
import { createTestEntries, createTestEntry } from '../../../test/utils/testEntries';

it.each([
  ['recently-added', { designName: 'Aube', createdAt: Number.MAX_SAFE_INTEGER }],
  ['oldest-acquired', { acquiredOn: '1990-01-01' }],
  ['name', { designName: 'Aube' }],
  ['year', { year: 1998 }],
  [null, {}],
])('returns %s for an eleventh scarf with %j', (expectedOrder, scarfOverrides) => {
  const entry = createTestEntry({ designName: 'Zodiaque', createdAt: 1, ...scarfOverrides });

  expect(findUnlockingSortOrder(entry.id, [...createTestEntries(10), entry])).toBe(expectedOrder);
});
