import type { SyncContext } from './syncContext';
import { updateEntriesInBatches } from './updateEntriesInBatches';
import { listPhotoFileNames } from '../scarf/photos';
import type { Photo } from '../scarf/schema';

/** Clears each file name of an uploaded photo that has no file, which queues its download. */
export async function queueMissingFiles(context: SyncContext): Promise<void> {
  // Read before the listing, so that a file written meanwhile does not count as missing.
  const entries = [...context.repository.store.getState().entries.values()];
  const existingNames = new Set(await context.photoFiles.listFileNames());
  const listMissingNames = (photos: readonly Photo[]): string[] =>
    listPhotoFileNames(photos.filter(isOnServer)).filter((name) => !existingNames.has(name));

  const affectedEntries = entries.filter(({ photos }) => listMissingNames(photos).length > 0);
  const missingNames = new Set<string | null>(
    affectedEntries.flatMap(({ photos }) => listMissingNames(photos)),
  );
  const clearMissingNames = (photo: Photo): Photo => ({
    ...photo,
    fileName: missingNames.has(photo.fileName) ? null : photo.fileName,
    thumbnailFileName: missingNames.has(photo.thumbnailFileName) ? null : photo.thumbnailFileName,
  });
  await updateEntriesInBatches(
    context,
    affectedEntries.map((entry) => entry.id),
    (entry) => entry && { ...entry, photos: entry.photos.map(clearMissingNames) },
  );
}

function isOnServer(photo: Photo): boolean {
  return photo.deletedAt === null && photo.uploadState === 'uploaded';
}
