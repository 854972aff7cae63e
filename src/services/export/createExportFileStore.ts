import { EXPORT_FORMATS } from '@silkfold/core/export/exportFormats';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFileStore } from './exportServices';

const FILE_RETENTION_MS = 60 * 60 * 1000;

export function createExportFileStore(createId: () => string): ExportFileStore {
  const rootDirectory = new Directory(Paths.cache, 'exports');

  return {
    async createFile(name, format) {
      const { extension, mimeType, uti, title } = EXPORT_FORMATS[format];
      // A cancelled export may still be cleaning up when the next one starts under the same name.
      const directory = new Directory(rootDirectory, `${Date.now()}_${createId()}`);
      const file = new File(directory, `${name}.${extension}`);
      file.create({ intermediates: true });
      return {
        appendBytes: async (bytes) => appendToFile(file, bytes),
        shareFile: () => shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: title }),
        async deleteFile() {
          if (directory.exists) directory.delete();
        },
      };
    },
    async deleteExpiredFiles() {
      if (!rootDirectory.exists) return;
      const expiryTime = Date.now() - FILE_RETENTION_MS;
      for (const directory of rootDirectory.list()) {
        const createdAt = Number.parseInt(directory.name, 10);
        if (createdAt <= expiryTime) directory.delete();
      }
    },
  };
}

// On a full disk, File.write with `append` raises an exception that crashes iOS. A handle throws.
function appendToFile(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
