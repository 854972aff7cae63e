import { isUnacknowledged } from './backlog';
import { deriveRecoveryId } from '../scarf/recoveryId';
import type { Photo, Scarf, StoredEntry } from '../scarf/schema';
import { compareVersions } from '../scarf/version';

/** Merges record by record. Returns `local` itself when no record is superseded, so that nothing is written. */
export function mergeEntry(local: StoredEntry | null, incoming: StoredEntry): StoredEntry {
  if (local === null) return incoming;
  const scarf = mergeScarf(local.scarf, incoming.scarf);
  const photos = incoming.photos.reduce(mergePhoto, local.photos);
  return scarf === local.scarf && photos === local.photos ? local : { id: local.id, scarf, photos };
}

export function isRecoverablePhoto(photo: Photo): boolean {
  return photo.deletedAt === null && photo.fileName !== null;
}

/** Returns `photo` under its recovery id. The copy refers to the same files. */
export function createRecoveredPhoto(photo: Photo): Photo {
  return { ...photo, id: deriveRecoveryId(photo.id), syncState: 'pending', uploadState: 'local' };
}

/** An incoming record of equal precedence acknowledges a push whose response was lost. */
function isSuperseded(local: Scarf | Photo, comparison: number): boolean {
  return comparison < 0 || (comparison === 0 && isUnacknowledged(local));
}

function mergeScarf(local: Scarf | null, incoming: Scarf | null): Scarf | null {
  if (local === null || incoming === null) return local ?? incoming;
  return isSuperseded(local, compareVersions(local, incoming)) ? incoming : local;
}

/** A removal takes precedence over every live version, because the photo's bytes may be deleted. */
function comparePhotos(left: Photo, right: Photo): number {
  const removalComparison = Number(left.deletedAt !== null) - Number(right.deletedAt !== null);
  return removalComparison || compareVersions(left, right);
}

function mergePhoto(photos: Photo[], incoming: Photo): Photo[] {
  const local = photos.find((photo) => photo.id === incoming.id);
  if (local === undefined) return [...photos, incoming];
  if (!isSuperseded(local, comparePhotos(local, incoming))) return photos;

  const { fileName, thumbnailFileName, uploadState } = local;
  const mergedPhotos = photos.map((photo) =>
    photo === local ? { ...incoming, fileName, thumbnailFileName, uploadState } : photo,
  );
  const needsRecovery =
    incoming.deletedAt !== null && local.isFromBackup && isRecoverablePhoto(local);
  return needsRecovery
    ? addRecoveredPhoto(mergedPhotos, createRecoveredPhoto(local))
    : mergedPhotos;
}

function addRecoveredPhoto(photos: Photo[], recoveredPhoto: Photo): Photo[] {
  const earlierCopy = photos.find((photo) => photo.id === recoveredPhoto.id);
  const updatedPhotos = [...photos.filter((photo) => photo !== earlierCopy), recoveredPhoto];
  return earlierCopy ? mergePhoto(updatedPhotos, earlierCopy) : updatedPhotos;
}
