import { assertNotAborted, type ExportTaskContext } from '@silkfold/core/export/exportTask';
import { COVER_JPEG_QUALITY, COVER_MAX_EDGE_PX } from '@silkfold/core/export/pdf/covers';
import type { CataloguePage } from '@silkfold/core/export/pdf/markup';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import { splitIntoBatches } from '@silkfold/core/utils/batches';
import pLimit from 'p-limit';

import type { PhotoLoader } from '../../services/createPhotoLoader';
import { encodeJpeg } from '../../services/encodeJpeg';

// The downloads of a batch share one signing request, and only one batch is in memory at full size.
const COVERS_PER_BATCH = 25;
// The browser decodes and encodes off the main thread. A decoded photo takes up to 16 MB.
const MAX_CONCURRENT_RESIZES = 4;

/** Returns `pages` with downsized covers, whose object URLs last until `signal` aborts. Rejects when offline. */
export async function loadCovers(
  pages: readonly CataloguePage[],
  photoLoader: PhotoLoader,
  { signal, onProgress }: ExportTaskContext,
): Promise<CataloguePage[]> {
  const limitResizes = pLimit(MAX_CONCURRENT_RESIZES);
  let completedCount = 0;

  async function readCover({ entry }: CataloguePage): Promise<Uint8Array | null> {
    const photo = getCoverPhoto(entry);
    const { ownerId } = entry.scarf;
    if (photo === null || ownerId === null) return null;
    return photoLoader.readPhoto({ ownerId, scarfId: entry.id, photo, variant: 'full' }, signal);
  }

  async function loadPage(page: CataloguePage): Promise<CataloguePage> {
    const original = await readCover(page);
    // An undecodable cover counts as missing, which the user confirms before printing.
    const cover = original && (await limitResizes(resizeCover, original).catch(() => null));
    assertNotAborted(signal);
    const coverUri = cover && URL.createObjectURL(cover);
    if (coverUri) signal.addEventListener('abort', () => URL.revokeObjectURL(coverUri));
    completedCount += 1;
    onProgress({ completedCount, totalCount: pages.length });
    return { ...page, coverUri };
  }

  const loadedPages: CataloguePage[] = [];
  onProgress({ completedCount, totalCount: pages.length });
  for (const batch of splitIntoBatches(pages, COVERS_PER_BATCH)) {
    loadedPages.push(...(await Promise.all(batch.map(loadPage))));
  }
  return loadedPages;
}

async function resizeCover(bytes: Uint8Array): Promise<Blob> {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  return encodeJpeg(bitmap, COVER_MAX_EDGE_PX, COVER_JPEG_QUALITY).finally(() => bitmap.close());
}
