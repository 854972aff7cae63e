import { createScarfRepository } from '@silkfold/core/db/repository';
import { createEntry } from '@silkfold/core/scarf/changes';
import { DEFAULT_SCARF_FIELDS } from '@silkfold/core/scarf/fields';
import { createPhotoFileNames, listPhotoFileNames } from '@silkfold/core/scarf/photos';
import { randomUUID } from 'node:crypto';

export function createTestPhoto(overrides = {}) {
  const id = randomUUID();
  return { id, width: 1200, height: 1200, ...createPhotoFileNames(id), ...overrides };
}

/** Returns a guest's ScarfEntry. `scarfOverrides` may set any property of the scarf. */
export function createTestEntry(scarfOverrides = {}, photos = []) {
  const context = { time: Date.now(), ownerId: null, createId: () => randomUUID() };
  const fields = { ...DEFAULT_SCARF_FIELDS, designName: 'Test scarf' };
  const entry = createEntry(scarfOverrides.id ?? randomUUID(), fields, photos, context);
  return { ...entry, scarf: { ...entry.scarf, ...scarfOverrides } };
}

/** Returns entries named "Scarf 1" to "Scarf `count`", which the default sort keeps in that order. */
export function createTestEntries(count) {
  const time = Date.now();
  return Array.from({ length: count }, (_, index) =>
    createTestEntry({
      designName: `Scarf ${index + 1}`,
      acquiredOn: '2020-01-01',
      createdAt: time - 1 - index,
    }),
  );
}

/** Writes `entries` to storage. Each of their photo files contains its own name. */
export async function storeTestEntries({ storage, photoFiles }, entries) {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  await createScarfRepository(storage).updateEntries([...entryById.keys()], (_, id) =>
    entryById.get(id),
  );
  for (const fileName of listPhotoFileNames(entries.flatMap((entry) => entry.photos))) {
    await photoFiles.writeFile(fileName, new TextEncoder().encode(fileName));
  }
}

export function getDesignNames(entries) {
  return entries.map((entry) => entry.scarf.designName);
}
