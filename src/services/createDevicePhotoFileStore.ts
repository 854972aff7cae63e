import { Directory, File, Paths } from 'expo-file-system';

import type { DevicePhotoFileStore } from './services';

export function createDevicePhotoFileStore(): DevicePhotoFileStore {
  const directory = new Directory(Paths.document, 'photos');
  const directoryUri = directory.uri;

  return {
    getFileUri: (fileName) => Paths.join(directoryUri, fileName),
    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(fileName, bytes) {
      directory.create({ idempotent: true });
      // File.write is not atomic, so the final name appears only through a move.
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(bytes);
      // On Android, File.write returns normally when the disk has space for only some of the bytes.
      if (temporaryFile.size !== bytes.byteLength) {
        throw new Error(
          `Wrote ${temporaryFile.size} bytes of "${fileName}"; expected ${bytes.byteLength}`,
        );
      }
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async getFileInfo(fileName) {
      const file = new File(directory, fileName);
      return file.exists
        ? { byteLength: file.size, modifiedAt: file.lastModified ?? Date.now() }
        : null;
    },
    listFileNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
  };
}
