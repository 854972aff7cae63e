import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { ImportServices, PickedFile } from './importServices';

export function createImportServices(): ImportServices {
  return {
    async pickFile() {
      // Providers disagree on the MIME type of a CSV file, so a filter would disable valid files.
      // expo-file-system can be sure to read the file only from the cache directory.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? createPickedFile(asset.name, new File(asset.uri)) : null;
    },
  };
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
    deleteCopy() {
      if (file.exists) file.delete();
    },
  };
}
