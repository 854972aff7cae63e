import { createCsvFile } from '@silkfold/core/export/csv';
import {
  createExportName,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@silkfold/core/export/exportFormats';
import { createExportTaskStore, type ExportTaskState } from '@silkfold/core/export/exportTask';
import { countMissingCovers } from '@silkfold/core/export/pdf/covers';
import { createVolumeName, listVolumePages, type Volume } from '@silkfold/core/export/pdf/volumes';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { downloadFile } from './downloadFile';
import { loadCovers } from './loadCovers';
import { printPages } from './printPages';
import { useServices } from '../../hooks/useStores';

/** The browser holds too few of the photos for a full backup. */
export type WebsiteExportFormat = Exclude<ExportFormat, 'backup'>;

interface CoverPrompt {
  missingCount: number;
  resolve: (shouldContinue: boolean) => void;
}

interface ExportTask extends ExportTaskState {
  /** Set while a PDF export waits for the user to accept that covers are missing. */
  coverPrompt: CoverPrompt | null;
  exportCsv: (entries: readonly ScarfEntry[]) => Promise<void>;
  exportPdf: (volume: Volume) => Promise<void>;
}

export function useExportTask(): ExportTask {
  const services = useServices();
  const [store] = useState(createExportTaskStore);
  const state = useStore(store);
  const [coverPrompt, setCoverPrompt] = useState<CoverPrompt | null>(null);

  useEffect(() => store.getState().resetTask, [store]);

  function confirmMissingCovers(missingCount: number): Promise<boolean> {
    const { promise, resolve } = Promise.withResolvers<boolean>();
    setCoverPrompt({ missingCount, resolve });
    return promise.finally(() => setCoverPrompt(null));
  }

  return {
    ...state,
    coverPrompt,
    exportCsv: (entries) =>
      state.runTask(async (context) => {
        const { extension, mimeType } = EXPORT_FORMATS.csv;
        const content = new Blob([await createCsvFile(entries, context)], { type: mimeType });
        downloadFile(`${createExportName('csv', services.getTime())}.${extension}`, content);
      }),
    exportPdf: (volume) =>
      state.runTask(async (context) => {
        const pages = await loadCovers(listVolumePages(volume), services.photoLoader, context);
        const missingCount = countMissingCovers(pages);
        if (missingCount > 0 && !(await confirmMissingCovers(missingCount))) return;
        await printPages(
          pages,
          createVolumeName(volume, services.getTime()),
          services,
          context.signal,
        );
      }),
  };
}
