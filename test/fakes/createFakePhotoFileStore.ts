import type { PhotoFileStore } from '@silkfold/core/db/storage';

export interface FakePhotoFileStore extends PhotoFileStore {
  files: Map<string, { bytes: Uint8Array; modifiedAt: number }>;
  isDiskFull: boolean;
  getFileUri(fileName: string): string;
}

export function createFakePhotoFileStore(getTime: () => number = Date.now): FakePhotoFileStore {
  const files: FakePhotoFileStore['files'] = new Map();
  const photoFiles: FakePhotoFileStore = {
    files,
    isDiskFull: false,
    getFileUri: (fileName) => `file:///documents/photos/${fileName}`,
    readFile: async (fileName) => files.get(fileName)?.bytes ?? null,
    async writeFile(fileName, bytes) {
      if (photoFiles.isDiskFull) throw new Error(`No space left on device for "${fileName}"`);
      files.set(fileName, { bytes, modifiedAt: getTime() });
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    async getFileInfo(fileName) {
      const file = files.get(fileName);
      return file ? { byteLength: file.bytes.byteLength, modifiedAt: file.modifiedAt } : null;
    },
    listFileNames: async () => [...files.keys()],
  };
  return photoFiles;
}
