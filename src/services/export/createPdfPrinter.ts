import type { PdfPrinter } from '@silkfold/core/export/pdf/printVolume';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { resizeCover } from './resizeCover';
import type { DevicePhotoFileStore } from '../services';

export function createPdfPrinter(photoFiles: DevicePhotoFileStore): PdfPrinter {
  return {
    async createCoverUri(fileName, size) {
      const { dataUri, temporaryUri } = await resizeCover(photoFiles.getFileUri(fileName), size);
      new File(temporaryUri).delete();
      return dataUri;
    },
    async printHtml(html, { width, height }) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        // Android's WebView would otherwise follow the system font size.
        textZoom: 100,
      });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
  };
}
