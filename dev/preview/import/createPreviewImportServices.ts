import { getDocumentAsync } from 'expo-document-picker';

import type { ImportServices } from '../../../src/services/import/importServices';
import { toReadableFile } from '../../../website/src/pages/import/toReadableFile';

/** The picker works in a browser, but expo-file-system does not. */
export function createPreviewImportServices(): ImportServices {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { ...toReadableFile(file), deleteCopy: () => undefined } : null;
    },
  };
}
