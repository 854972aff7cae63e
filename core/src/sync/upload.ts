import { isUnacknowledged, needsUpload } from './backlog';
import { runTransfers, type PhotoChanges, type TransferTarget } from './runTransfers';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { SyncError } from './SyncError';
import { getMediaKey, type PhotoVariant } from '../backend/mediaKeys';

// A batch shares one signing request per variant, and its files are held in memory together.
const PHOTOS_PER_BATCH = 30;

type MediaFiles = Record<PhotoVariant, { key: string; bytes: Uint8Array }>;

/** Uploads the files of each photo whose document the server has acknowledged. */
export function uploadPhotos(context: SyncContext): Promise<SyncFailure | null> {
  return runTransfers(context, {
    step: 'upload',
    photosPerBatch: PHOTOS_PER_BATCH,
    needsTransfer: (photo) => needsUpload(photo) && !isUnacknowledged(photo),
    startTransfers: (targets) => startUploads(context, targets),
    changesAtStart: { uploadState: 'uploading' },
    changesOnFailure: { uploadState: 'failed' },
  });
}

function startUploads(
  context: SyncContext,
  targets: readonly TransferTarget[],
): Promise<PhotoChanges>[] {
  const reads = targets.map((target) => readMediaFiles(context, target));
  // Thumbnails go first, because a full image is downloaded only after its thumbnail.
  const thumbnailUploads = uploadVariant(context, 'thumbnail', reads);
  return uploadVariant(context, 'full', thumbnailUploads).map((upload) =>
    upload.then(() => ({ uploadState: 'uploaded' })),
  );
}

/** Uploads `variant` of each photo whose previous step has succeeded. */
function uploadVariant(
  context: SyncContext,
  variant: PhotoVariant,
  previousSteps: readonly Promise<MediaFiles>[],
): Promise<MediaFiles>[] {
  const allPreviousSteps = Promise.allSettled(previousSteps);
  return previousSteps.map(async (previousStep) => {
    // Only calls made in the same tick share a signing request.
    await allPreviousSteps;
    const files = await previousStep;
    context.assertSessionActive();
    await context.backend.mediaStore.put(files[variant].key, files[variant].bytes);
    return files;
  });
}

async function readMediaFiles(
  { photoFiles }: SyncContext,
  target: TransferTarget,
): Promise<MediaFiles> {
  const { fileName, thumbnailFileName } = target.photo;
  const fullBytes = fileName === null ? null : await photoFiles.readFile(fileName);
  if (fullBytes === null) {
    throw new SyncError(
      'photo-file-missing',
      `File "${fileName}" of photoId "${target.photoId}" does not exist`,
    );
  }
  const thumbnailBytes =
    thumbnailFileName === null ? null : await photoFiles.readFile(thumbnailFileName);
  return {
    // A missing thumbnail must not keep the photo itself off the server.
    thumbnail: { key: getMediaKey(target, 'thumbnail'), bytes: thumbnailBytes ?? fullBytes },
    full: { key: getMediaKey(target, 'full'), bytes: fullBytes },
  };
}
