import { isUnacknowledged, needsUpload } from './backlog';
import { runTransfers, type PhotoChanges, type TransferTarget } from './runTransfers';
import { SyncError, type SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { getMediaKey } from '../backend/mediaKeys';

// A batch shares one signing request, and its files are held in memory together.
const PHOTOS_PER_BATCH = 25;

interface MediaFile {
  key: string;
  bytes: Uint8Array;
}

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
  const allReads = Promise.allSettled(reads);
  return reads.map(async (read): Promise<PhotoChanges> => {
    // Only calls made in the same tick share a signing request.
    await allReads;
    const files = await read;
    context.assertSessionActive();
    await Promise.all(files.map(({ key, bytes }) => context.backend.mediaStore.put(key, bytes)));
    return { uploadState: 'uploaded' };
  });
}

async function readMediaFiles(
  { photoFiles }: SyncContext,
  target: TransferTarget,
): Promise<MediaFile[]> {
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
  return [
    // A missing thumbnail must not keep the photo itself off the server.
    { key: getMediaKey(target, 'thumbnail'), bytes: thumbnailBytes ?? fullBytes },
    { key: getMediaKey(target, 'full'), bytes: fullBytes },
  ];
}
