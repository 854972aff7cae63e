import { addToBacklog, EMPTY_BACKLOG, hasUnacknowledgedRecord, type Backlog } from './backlog';
import type { ScarfRepository } from '../db/repository';
import type { Photo, StoredEntry } from '../scarf/schema';

/**
 * Reports the backlog after each repository change, in time proportional to the change. Returns the
 * function that lists the entries with work left, so that no sync step scans the whole collection.
 */
export function trackBacklog(
  repository: ScarfRepository,
  reportBacklog: (backlog: Backlog) => void,
): () => StoredEntry[] {
  const backlogEntries = new Map<string, StoredEntry>();
  let backlog = EMPTY_BACKLOG;

  repository.store.subscribe(({ changes }) => {
    changes.forEach((entry, id) => {
      const previousEntry = backlogEntries.get(id);
      if (previousEntry) {
        backlogEntries.delete(id);
        backlog = addToBacklog(backlog, [previousEntry], -1);
      }
      if (entry && (hasUnacknowledgedRecord(entry) || !entry.photos.every(isTransferComplete))) {
        backlogEntries.set(id, entry);
        backlog = addToBacklog(backlog, [entry]);
      }
    });
    reportBacklog(backlog);
  });
  return () => [...backlogEntries.values()];
}

function isTransferComplete(photo: Photo): boolean {
  if (photo.deletedAt !== null) return photo.uploadState === 'local';
  return (
    photo.uploadState === 'uploaded' && photo.fileName !== null && photo.thumbnailFileName !== null
  );
}
