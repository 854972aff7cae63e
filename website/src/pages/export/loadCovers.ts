import { assertNotAborted, type ExportTaskContext } from '@silkfold/core/export/exportTask';
import { COVER_JPEG_QUALITY, COVER_MAX_EDGE_PX } from '@silkfold/core/export/pdf/covers';
import type { CataloguePage } from '@silkfold/core/export/pdf/markup';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import { splitIntoBatches } from '@silkfold/core/utils/batches';

import type { PhotoLoader } from '../../services/createPhotoLoader';
import { encodeJpeg } from '../../services/encodeJpeg';

// The downloads of a batch share one signing request, and only one batch is in memory at full size.
const COVERS_PER_BATCH = 25;

/** Returns `pages` with downsized covers, whose object URLs last until `signal` aborts. Rejects when offline. */
export async function loadCovers(
  pages: readonly CataloguePage[],
  photoLoader: PhotoLoader,
  { signal, onProgress }: ExportTaskContext,
): Promise<CataloguePage[]> {
  async function readCover({ entry }: CataloguePage): Promise<Uint8Array | null> {
    const photo = getCoverPhoto(entry);
    const { ownerId } = entry.scarf;
    if (photo === null || ownerId === null) return null;
    return photoLoader.readPhoto({ ownerId, scarfId: entry.id, photo, variant: 'full' }, signal);
  }

  const loadedPages: CataloguePage[] = [];
  signal.addEventListener('abort', () =>
    loadedPages.forEach(({ coverUri }) => coverUri && URL.revokeObjectURL(coverUri)),
  );
  onProgress({ completedCount: 0, totalCount: pages.length });
  for (const batch of splitIntoBatches(pages, COVERS_PER_BATCH)) {
    const originals = await Promise.all(batch.map(readCover));
    for (const [index, page] of batch.entries()) {
      const original = originals[index];
      // An undecodable cover counts as missing, which the user confirms before printing.
      const cover = original ? await resizeCover(original).catch(() => null) : null;
      assertNotAborted(signal);
      loadedPages.push({ ...page, coverUri: cover && URL.createObjectURL(cover) });
      onProgress({ completedCount: loadedPages.length, totalCount: pages.length });
    }
  }
  return loadedPages;
}

async function resizeCover(bytes: Uint8Array): Promise<Blob> {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  return encodeJpeg(bitmap, COVER_MAX_EDGE_PX, COVER_JPEG_QUALITY).finally(() => bitmap.close());
}
