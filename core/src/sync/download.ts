import { runTransfers, type PhotoChanges, type TransferTarget } from './runTransfers';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { getMediaKey, type PhotoVariant } from '../backend/mediaKeys';
import { deleteUnreferencedFiles } from '../db/photoFileCleanup';
import { createPhotoFileNames } from '../scarf/photos';

const VARIANT_OPTIONS = {
  thumbnail: { step: 'download-thumbnails', photosPerBatch: 50, nameField: 'thumbnailFileName' },
  full: { step: 'download', photosPerBatch: 25, nameField: 'fileName' },
} as const;

/** Downloads `variant` of each live photo that lacks it. */
export async function downloadPhotos(
  context: SyncContext,
  variant: PhotoVariant,
  onBeforeBatch: () => Promise<void>,
): Promise<SyncFailure | null> {
  const { backend, photoFiles, repository } = context;
  const { step, photosPerBatch, nameField } = VARIANT_OPTIONS[variant];
  const writtenFileNames: string[] = [];

  async function downloadFile(target: TransferTarget): Promise<PhotoChanges> {
    const bytes = await backend.mediaStore.get(getMediaKey(target, variant));
    // A document precedes its bytes, so the next sync retries.
    if (bytes === null) return undefined;
    const fileName = createPhotoFileNames(target.photoId)[nameField];
    context.assertSessionActive();
    await photoFiles.writeFile(fileName, bytes);
    writtenFileNames.push(fileName);
    return { [nameField]: fileName };
  }

  const failure = await runTransfers(context, {
    step,
    photosPerBatch,
    needsTransfer: (photo) =>
      photo.deletedAt === null &&
      photo[nameField] === null &&
      // Without a thumbnail file, a recovery would upload the full image as the thumbnail.
      (variant === 'thumbnail' || photo.thumbnailFileName !== null),
    startTransfers: (targets) => targets.map(downloadFile),
    onBeforeBatch,
  });
  // A photo may have been removed during its download.
  await deleteUnreferencedFiles(repository, photoFiles, writtenFileNames);
  return failure;
}
