import { deleteRemovedMedia } from './deleteMedia';
import { downloadPhotos } from './download';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { uploadPhotos } from './upload';

/** Returns a failure that affected only some photos, and rejects when the whole run failed. */
export async function transferPhotos(context: SyncContext): Promise<SyncFailure | null> {
  let { lastSyncAt } = context.accountStorage.store.getState();
  let uploadFailure = await uploadPhotos(context);
  await deleteRemovedMedia(context);
  if (context.clientKind === 'website') return uploadFailure;

  // A first download can take hours, during which a new photo would exist only on this device.
  async function uploadAfterRecordSync(): Promise<void> {
    const account = context.accountStorage.store.getState();
    if (account.lastSyncAt === lastSyncAt) return;
    lastSyncAt = account.lastSyncAt;
    uploadFailure = await uploadPhotos(context);
  }

  const thumbnailFailure = await downloadPhotos(context, 'thumbnail', uploadAfterRecordSync);
  const fullImageFailure = await downloadPhotos(context, 'full', uploadAfterRecordSync);
  return uploadFailure ?? thumbnailFailure ?? fullImageFailure;
}
