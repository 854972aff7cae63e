import { countMissingCovers, COVER_MAX_EDGE_PX } from './covers';
import { createPdfMerger } from './createPdfMerger';
import { renderCatalogueDocument, type CatalogueOptions, type CataloguePage } from './markup';
import type { PaperSize } from './paperSize';
import { createVolumeName, listVolumePages, type Volume } from './volumes';
import {
  fitImageSize,
  getCoverPhoto,
  THUMBNAIL_MAX_EDGE_PX,
  type ImageSize,
} from '../../scarf/photos';
import type { ScarfEntry } from '../../scarf/schema';
import { splitIntoBatches } from '../../utils/batches';
import { assertNotAborted, type ExportTaskContext } from '../exportTask';

// The print engine keeps the markup and every decoded cover of a batch in memory.
const PAGES_PER_BATCH = 20;

export interface PdfPrinter {
  /** Returns the photo file `fileName` as a JPEG data URI of `size`. Rejects when it cannot be decoded. */
  createCoverUri(fileName: string, size: ImageSize): Promise<string>;
  /** Returns the bytes of a PDF. */
  printHtml(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}

/** Prints `volume` in serial batches and merges them into one PDF. */
export async function printVolume(
  volume: Volume,
  { printer, ...options }: CatalogueOptions & { printer: PdfPrinter },
  { signal, onProgress }: ExportTaskContext,
): Promise<{ bytes: Uint8Array; missingCoverCount: number }> {
  const merger = await createPdfMerger(createVolumeName(volume, options.time));
  const totalCount = volume.entries.length;
  let completedCount = 0;
  let missingCoverCount = 0;

  for (const batch of splitIntoBatches(listVolumePages(volume), PAGES_PER_BATCH)) {
    const pages: CataloguePage[] = [];
    for (const page of batch) {
      onProgress({ completedCount, totalCount });
      // One at a time, because each photo is decoded at full size.
      pages.push({ ...page, coverUri: await loadCoverUri(page.entry, printer) });
      assertNotAborted(signal);
      completedCount += 1;
    }
    missingCoverCount += countMissingCovers(pages);
    const html = renderCatalogueDocument(pages, options);
    await merger.appendPages(await printer.printHtml(html, options.paperSize), pages.length);
    assertNotAborted(signal);
  }
  onProgress({ completedCount, totalCount });
  return { bytes: await merger.saveDocument(), missingCoverCount };
}

/** Falls back to the thumbnail when the full photo is not downloaded or cannot be decoded. */
async function loadCoverUri(entry: ScarfEntry, printer: PdfPrinter): Promise<string | null> {
  const photo = getCoverPhoto(entry);
  if (photo === null) return null;

  const loadFile = async (fileName: string | null, maxEdge: number): Promise<string | null> =>
    fileName && printer.createCoverUri(fileName, fitImageSize(photo, maxEdge)).catch(() => null);

  return (
    (await loadFile(photo.fileName, COVER_MAX_EDGE_PX)) ??
    loadFile(photo.thumbnailFileName, THUMBNAIL_MAX_EDGE_PX)
  );
}
