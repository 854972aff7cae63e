import { deleteRemovedMedia } from './deleteMedia';
import { downloadPhotos } from './download';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { uploadPhotos } from './upload';

/** Returns a failure that affected only some photos, and rejects when the whole run failed. */
export async function transferPhotos(context: SyncContext): Promise<SyncFailure | null> {
  const uploadFailure = await uploadPhotos(context);
  await deleteRemovedMedia(context);
  if (context.clientKind === 'website') return uploadFailure;
  const thumbnailFailure = await downloadPhotos(context, 'thumbnail');
  const fullImageFailure = await downloadPhotos(context, 'full');
  return uploadFailure ?? thumbnailFailure ?? fullImageFailure;
}
