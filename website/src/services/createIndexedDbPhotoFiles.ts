import type { PhotoFileStore } from '@silkfold/core/db/storage';
import { createStore, del, get, keys, set } from 'idb-keyval';

// Bytes rather than a Blob, because Safari refuses to store a Blob in a private window.
interface StoredFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

export function createIndexedDbPhotoFiles(databaseName: string): PhotoFileStore {
  const store = createStore(databaseName, 'files');
  return {
    readFile: async (fileName) => (await get<StoredFile>(fileName, store))?.bytes ?? null,
    writeFile: (fileName, bytes) => set(fileName, { bytes, modifiedAt: Date.now() }, store),
    deleteFile: (fileName) => del(fileName, store),
    async getFileInfo(fileName) {
      const file = await get<StoredFile>(fileName, store);
      return file ? { byteLength: file.bytes.byteLength, modifiedAt: file.modifiedAt } : null;
    },
    listFileNames: () => keys<string>(store),
  };
}
