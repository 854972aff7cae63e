import { createTestEntry, createTestPhoto } from './testEntries';

/** Returns an entry for each SeedScarf. The `fileName` of each photo is its name in dev/sample-collection. */
export function createSeedEntries(scarves) {
  return scarves.map(({ photoFileNames = [], ...fields }) =>
    createTestEntry(
      fields,
      photoFileNames.map((fileName) => createTestPhoto({ fileName })),
    ),
  );
}
