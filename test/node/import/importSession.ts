import { createImportStore } from '@silkfold/core/import/importStore';

import { createFakeFile } from '../../fakes/createFakeImportServices';
import { loadTestStores } from '../../utils/loadTestStores';

/** Opens `content` in a new import store, on `device` or else on an empty phone. */
export async function openCsv(content, device) {
  const { stores, services } = device ?? (await loadTestStores());
  const store = createImportStore(stores, services);
  await store.getState().openFile(createFakeFile(content));
  return {
    ...store.getState(),
    store,
    stores,
    services,
    get step() {
      return store.getState().step;
    },
    get scarves() {
      return stores.query.getState().sortedEntries.map((entry) => entry.scarf);
    },
  };
}

export async function previewCsv(content, device) {
  const session = await openCsv(content, device);
  await session.showPreview();
  return session;
}

export async function importCsv(content, device) {
  const session = await previewCsv(content, device);
  await session.importRows();
  return session;
}

/** Returns the fields of every row under the suggested mapping. */
export async function convertCsv(content) {
  const { step } = await previewCsv(content);
  return step.rows.map((row) => row.fields);
}
