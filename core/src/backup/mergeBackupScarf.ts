import type { BackupPhoto, BackupScarf } from './manifest';
import { createPhotoFileNames } from '../scarf/photos';
import { deriveRecoveryId } from '../scarf/recoveryId';
import type { Photo, Scarf, StoredEntry } from '../scarf/schema';
import { compareVersions } from '../scarf/version';

type RestoredState = Pick<Scarf, 'deletedAt' | 'syncState' | 'isFromBackup'>;

interface MergeTarget {
  /** The backup's own scarf id, or the recovery id under which the device holds that scarf. */
  id: string;
  entry: StoredEntry | null;
  ownerId: string | null;
}

/** Merges by version and removes nothing. Returns `entry` itself when the backup adds nothing to it. */
export function mergeBackupScarf(
  { id, entry, ownerId }: MergeTarget,
  { photos: backupPhotos, ...content }: BackupScarf,
): StoredEntry {
  const state: RestoredState = {
    deletedAt: null,
    syncState: ownerId === null ? 'local' : 'pending',
    isFromBackup: true,
  };
  const scarf =
    entry?.scarf && compareVersions(entry.scarf, content) >= 0
      ? entry.scarf
      : { ...content, ...state, id, ownerId };

  let photos = entry?.photos ?? [];
  for (const backupPhoto of backupPhotos) {
    const photoId = id === content.id ? backupPhoto.id : deriveRecoveryId(backupPhoto.id);
    photos = mergePhoto(photos, { ...createPhoto(backupPhoto, state), id: photoId });
  }
  return scarf === entry?.scarf && photos === entry.photos ? entry : { id, scarf, photos };
}

function createPhoto(backupPhoto: BackupPhoto, state: RestoredState): Photo {
  const { entryName, thumbnailEntryName, ...content } = backupPhoto;
  return { ...content, ...state, ...createPhotoFileNames(content.id), uploadState: 'local' };
}

function mergePhoto(photos: Photo[], restored: Photo): Photo[] {
  const local = photos.find((photo) => photo.id === restored.id);
  if (local === undefined) return [...photos, restored];
  // A removal takes precedence over every version, so the photo is restored under its recovery id.
  if (local.deletedAt !== null) {
    return mergePhoto(photos, { ...restored, id: deriveRecoveryId(restored.id) });
  }

  const isNewer = compareVersions(restored, local) > 0;
  const { fileName, thumbnailFileName } = restored;
  const hasFiles = local.fileName === fileName && local.thumbnailFileName === thumbnailFileName;
  if (hasFiles && !isNewer) return photos;
  // A photo that never downloaded may never have been uploaded by the phone that made the backup.
  const uploadState = local.fileName === null ? 'local' : local.uploadState;
  const merged = { ...(isNewer ? restored : local), fileName, thumbnailFileName, uploadState };
  return photos.map((photo) => (photo === local ? merged : photo));
}
