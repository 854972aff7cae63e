import { memoizeByReference } from '@silkfold/core/utils/memoize';
import { createStore, del, entries, set } from 'idb-keyval';

import type { DevicePhotoFileStore } from '../../src/services/services';

const UNDECODABLE_IMAGE_URI = 'data:image/jpeg;base64,';

const getObjectUrl = memoizeByReference((file: File) => URL.createObjectURL(file));

/** Stands in for expo-file-system. It reads the file handles up front, because getFileUri is synchronous. */
export async function openPreviewPhotoFileStore(deviceName: string): Promise<DevicePhotoFileStore> {
  const store = createStore(`${deviceName}-photos`, 'files');
  const files = new Map(await entries<string, File>(store));
  return {
    getFileUri(fileName) {
      const file = files.get(fileName);
      return file ? getObjectUrl(file) : UNDECODABLE_IMAGE_URI;
    },
    async readFile(fileName) {
      const file = files.get(fileName);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    async writeFile(fileName, bytes) {
      const file = new File([new Uint8Array(bytes)], fileName, { type: 'image/jpeg' });
      await set(fileName, file, store);
      files.set(fileName, file);
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      files.delete(fileName);
    },
    async getFileInfo(fileName) {
      const file = files.get(fileName);
      return file ? { byteLength: file.size, modifiedAt: file.lastModified } : null;
    },
    listFileNames: async () => [...files.keys()],
  };
}
