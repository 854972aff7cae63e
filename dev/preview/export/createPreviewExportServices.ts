import { EXPORT_FORMATS } from '@silkfold/core/export/exportFormats';

import { printHtmlInBrowser } from './printHtmlInBrowser';
import type { ExportFileStore, ExportServices } from '../../../src/services/export/exportServices';
import { resizeCover } from '../../../src/services/export/resizeCover';
import type { AppServices } from '../../../src/services/services';
import { devSwitches } from '../../controls/devSwitches';

export function createPreviewExportServices({
  photoFiles,
}: Pick<AppServices, 'photoFiles'>): ExportServices {
  return {
    exportFiles: createPreviewExportFileStore(),
    pdfPrinter: {
      createCoverUri: async (fileName, size) =>
        (await resizeCover(photoFiles.getFileUri(fileName), size)).dataUri,
      printHtml: printHtmlInBrowser,
    },
  };
}

/** A download stands in for the share sheet. */
function createPreviewExportFileStore(): ExportFileStore {
  const objectUrls: string[] = [];
  return {
    async createFile(name, format) {
      const { extension, mimeType } = EXPORT_FORMATS[format];
      const chunks: Blob[] = [];
      return {
        async appendBytes(bytes) {
          if (devSwitches.getState().isDiskFull) {
            throw new Error('Simulated failure: isDiskFull is true');
          }
          chunks.push(new Blob([new Uint8Array(bytes)]));
        },
        async shareFile() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
          link.download = `${name}.${extension}`;
          link.click();
          objectUrls.push(link.href);
        },
        async deleteFile() {
          chunks.length = 0;
        },
      };
    },
    async deleteExpiredFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
