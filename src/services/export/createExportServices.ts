import { randomUUID } from 'expo-crypto';

import { createExportFileStore } from './createExportFileStore';
import { createPdfPrinter } from './createPdfPrinter';
import type { ExportServices } from './exportServices';
import type { AppServices } from '../services';

export function createExportServices({
  photoFiles,
}: Pick<AppServices, 'photoFiles'>): ExportServices {
  return {
    exportFiles: createExportFileStore(randomUUID),
    pdfPrinter: createPdfPrinter(photoFiles),
  };
}
