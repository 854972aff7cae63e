import { createStores } from '@silkfold/core';

import { storeTestEntries } from './testEntries';
import { createFakeCoreServices } from '../fakes/createFakeCoreServices';

/** Stores `entries`, then loads the stores as a launch does. Passing earlier `services` simulates a restart. */
export async function loadTestStores({ entries = [], services = createFakeCoreServices() } = {}) {
  await storeTestEntries(services, entries);
  const stores = createStores(services);
  await stores.loadState();
  return { stores, services };
}
