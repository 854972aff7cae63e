import type { ScarfRepository } from './repository';
import type { PhotoFileStore } from './storage';
import { getLivePhotos, listPhotoFileNames } from '../scarf/photos';

// A younger file may belong to an import, download or restore whose row is not stored yet.
const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;

function selectUnreferencedFileNames(
  repository: ScarfRepository,
  fileNames: readonly string[],
): string[] {
  const unreferencedNames = new Set(fileNames);
  for (const entry of repository.store.getState().entries.values()) {
    if (unreferencedNames.size === 0) break;
    listPhotoFileNames(getLivePhotos(entry)).forEach((fileName) =>
      unreferencedNames.delete(fileName),
    );
  }
  return [...unreferencedNames];
}

/** Deletes those of `fileNames` that no live photo row refers to. A failed deletion is left to deleteOrphanFiles. */
export async function deleteUnreferencedFiles(
  repository: ScarfRepository,
  photoFiles: PhotoFileStore,
  fileNames: readonly string[],
): Promise<void> {
  const unreferencedNames = selectUnreferencedFileNames(repository, fileNames);
  await Promise.allSettled(unreferencedNames.map((fileName) => photoFiles.deleteFile(fileName)));
}

/** Deletes the files that a killed process left behind, except `retainedFileNames`. */
export async function deleteOrphanFiles(
  repository: ScarfRepository,
  photoFiles: PhotoFileStore,
  { retainedFileNames, time }: { retainedFileNames: readonly string[]; time: number },
): Promise<void> {
  const { entries, unreadableIds } = repository.store.getState();
  // After an empty or partly failed load, a file may belong to a row that was not read.
  if (entries.size === 0 || unreadableIds.length > 0) return;

  for (const fileName of selectUnreferencedFileNames(
    repository,
    await photoFiles.listFileNames(),
  )) {
    const fileInfo = await photoFiles.getFileInfo(fileName);
    const isExpired = fileInfo !== null && time - fileInfo.modifiedAt >= MIN_ORPHAN_AGE_MS;
    if (isExpired && !retainedFileNames.includes(fileName)) await photoFiles.deleteFile(fileName);
  }
}
