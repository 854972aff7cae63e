import { deleteUnreferencedFiles } from '../db/photoFileCleanup';
import type { EntryUpdater, ScarfRepository } from '../db/repository';
import type { PhotoFileStore } from '../db/storage';
import { getLivePhotos, listPhotoFileNames } from '../scarf/photos';
import type { StoredEntry } from '../scarf/schema';
import { splitIntoBatches, yieldToEventLoop } from '../utils/batches';

// A save waits for the storage lock, and so for at most this many writes.
const ENTRIES_PER_BATCH = 100;

function listLiveFileNames(entry: StoredEntry | null): string[] {
  return entry ? listPhotoFileNames(getLivePhotos(entry)) : [];
}

/** Updates any number of entries without blocking the UI, and deletes the photo files that they release. */
export async function updateEntriesInBatches(
  { repository, photoFiles }: { repository: ScarfRepository; photoFiles: PhotoFileStore },
  ids: readonly string[],
  updateEntry: EntryUpdater,
): Promise<void> {
  for (const [batchIndex, batchIds] of splitIntoBatches(ids, ENTRIES_PER_BATCH).entries()) {
    if (batchIndex > 0) await yieldToEventLoop();
    const releasedNames: string[] = [];
    await repository.updateEntries(batchIds, (entry, id) => {
      const updatedEntry = updateEntry(entry, id);
      const retainedNames = listLiveFileNames(updatedEntry);
      releasedNames.push(
        ...listLiveFileNames(entry).filter((name) => !retainedNames.includes(name)),
      );
      return updatedEntry;
    });
    await deleteUnreferencedFiles(repository, photoFiles, releasedNames);
  }
}
