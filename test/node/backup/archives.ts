import { createRestoreStore } from '@silkfold/core/backup/restoreStore';
import { writeBackup } from '@silkfold/core/backup/writeBackup';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFakeFile } from '../../fakes/createFakeImportServices';

export async function createArchive({ stores, services }) {
  const chunks = [];
  await writeBackup({
    entries: stores.query.getState().sortedEntries,
    photoFiles: services.photoFiles,
    time: services.getTime(),
    writeChunk: (chunk) => void chunks.push(chunk),
  });
  return Buffer.concat(chunks);
}

/** Verifies and restores `bytes`, and returns the step at which that ended. */
export async function restoreArchive({ stores, services }, bytes) {
  const store = createRestoreStore({ stores, photoFiles: services.photoFiles });
  await store.getState().openFile(createFakeFile(bytes, 'backup.zip'));
  await store.getState().startRestore();
  return store.getState().step;
}

/** Unpacks `bytes`, lets `edit` change the manifest and the files, and packs them with compression. */
export function editArchive(bytes, edit) {
  const files = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(files['collection.json']));
  edit(manifest, files);
  return zipSync({ ...files, 'collection.json': strToU8(JSON.stringify(manifest)) });
}
