import { isUnacknowledged } from './backlog';
import { runTransfers, type PhotoChanges, type TransferTarget } from './runTransfers';
import type { SyncContext } from './syncContext';
import { MAX_KEYS_PER_REQUEST } from '../backend/callables';
import { getMediaKey } from '../backend/mediaKeys';

const PHOTO_VARIANTS = ['thumbnail', 'full'] as const;

/**
 * Deletes the server's bytes of each photo whose removal it has acknowledged. A failure is not
 * reported: the next sync tries again, and the server's daily job deletes them too.
 */
export async function deleteRemovedMedia(context: SyncContext): Promise<void> {
  async function deleteFiles(target: TransferTarget): Promise<PhotoChanges> {
    const keys = PHOTO_VARIANTS.map((variant) => getMediaKey(target, variant));
    await Promise.all(keys.map((key) => context.backend.mediaStore.delete(key)));
    return { uploadState: 'local' };
  }

  await runTransfers(context, {
    step: null,
    photosPerBatch: MAX_KEYS_PER_REQUEST / PHOTO_VARIANTS.length,
    needsTransfer: (photo) =>
      photo.deletedAt !== null && !isUnacknowledged(photo) && photo.uploadState !== 'local',
    startTransfers: (targets) => targets.map(deleteFiles),
  });
}
