import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ImportServices, PickedFile } from './importServices';

export function createImportServices(): ImportServices {
  return {
    async pickFile() {
      // Android's picker copies on the main thread, which a large backup would block.
      const copyToCacheDirectory = Platform.OS !== 'android';
      // Providers disagree on the MIME type of a CSV file, so a filter would disable valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      const asset = assets?.[0];
      if (!asset) return null;
      // expo-file-system can be sure to read a range of the file only from the cache directory.
      const file = copyToCacheDirectory ? new File(asset.uri) : await copyToCache(asset.uri);
      return createPickedFile(asset.name, file);
    },
  };
}

async function copyToCache(contentUri: string): Promise<File> {
  const file = new File(Paths.cache, `import-${randomUUID()}`);
  try {
    // File.copy writes an empty file when the provider streams through a pipe, whose size is 0.
    await copyAsync({ from: contentUri, to: file.uri });
    return file;
  } catch (error) {
    deleteFile(file);
    throw error;
  }
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

function createPickedFile(name: string, file: File): PickedFile {
  return {
    name,
    byteLength: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    deleteCopy: () => deleteFile(file),
  };
}
