import { writeBackup } from '@silkfold/core/backup/writeBackup';
import { createCsvFile } from '@silkfold/core/export/csv';
import { createExportName, type ExportFormat } from '@silkfold/core/export/exportFormats';
import { assertNotAborted, type ExportTaskContext } from '@silkfold/core/export/exportTask';
import { getCatalogueOptions } from '@silkfold/core/export/pdf/markup';
import { printVolume } from '@silkfold/core/export/pdf/printVolume';
import { createVolumeName, type Volume } from '@silkfold/core/export/pdf/volumes';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';

import type { ExportFile } from '../../services/export/exportServices';
import type { AppServices } from '../../services/services';

export interface ExportRequest {
  format: ExportFormat;
  entries: readonly ScarfEntry[];
  /** The part of `entries` that a PDF contains. */
  volume: Volume;
}

/** Writes the requested file and opens the share sheet. Returns the number of photos that the file lacks. */
export async function shareExport(
  request: ExportRequest,
  services: AppServices,
  context: ExportTaskContext,
): Promise<number> {
  const { format, volume } = request;
  const time = services.getTime();
  const name = format === 'pdf' ? createVolumeName(volume, time) : createExportName(format, time);
  await services.exportFiles.deleteExpiredFiles();
  const file = await services.exportFiles.createFile(name, format);
  try {
    const omittedPhotoCount = await writeExport(file, request, services, context);
    assertNotAborted(context.signal);
    await file.shareFile();
    return omittedPhotoCount;
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
}

async function writeExport(
  { appendBytes }: ExportFile,
  { format, entries, volume }: ExportRequest,
  services: AppServices,
  context: ExportTaskContext,
): Promise<number> {
  const { pdfPrinter, photoFiles, getTime } = services;
  switch (format) {
    case 'pdf': {
      const options = { ...getCatalogueOptions(services), printer: pdfPrinter };
      const { bytes, missingCoverCount } = await printVolume(volume, options, context);
      await appendBytes(bytes);
      return missingCoverCount;
    }
    case 'csv':
      await appendBytes(await createCsvFile(entries, context));
      return 0;
    case 'backup': {
      const options = { entries, photoFiles, time: getTime(), writeChunk: appendBytes };
      return (await writeBackup({ ...options, ...context })).missingPhotoCount;
    }
  }
}
