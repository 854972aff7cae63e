import type { Photo, PhotoImage, StoredEntry } from './schema';
import { compareText } from '../utils/compareText';
import { memoizeByReference } from '../utils/memoize';

export const MAX_PHOTO_COUNT = 10;
export const PHOTO_MAX_EDGE_PX = 2048;
export const THUMBNAIL_MAX_EDGE_PX = 400;
export const PHOTO_JPEG_QUALITY = 0.85;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down until its longer edge is at most `maxEdge`. It never enlarges. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function createPhotoFileNames(photoId: string): {
  fileName: string;
  thumbnailFileName: string;
} {
  return { fileName: `${photoId}.jpg`, thumbnailFileName: `${photoId}.thumbnail.jpg` };
}

export function listPhotoFileNames(photos: readonly PhotoImage[]): string[] {
  return photos
    .flatMap((photo) => [photo.fileName, photo.thumbnailFileName])
    .filter((name) => name !== null);
}

/** Returns the photos that are not removed, in display order. */
export const getLivePhotos = memoizeByReference((entry: StoredEntry): readonly Photo[] =>
  entry.photos
    .filter((photo) => photo.deletedAt === null)
    .sort((left, right) => left.order - right.order || compareText(left.id, right.id)),
);

export function getCoverPhoto(entry: StoredEntry): Photo | null {
  return getLivePhotos(entry)[0] ?? null;
}

/** Returns the largest frame inside `bounds` with the proportions of `photo`; a square without one. */
export function fitPhotoFrame(photo: ImageSize | null, bounds: ImageSize): ImageSize {
  const aspectRatio = photo ? photo.width / photo.height : 1;
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
