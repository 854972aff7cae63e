import type { PendingPhoto } from './editorSession';
import type { PhotoFileStore } from '../db/storage';
import {
  createPhotoFileNames,
  fitImageSize,
  PHOTO_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type ImageSize,
} from '../scarf/photos';
import type { PhotoImage } from '../scarf/schema';

/** A temporary copy of an image that the user picked or took. */
export interface SourceImage {
  uri: string;
  /** The file's name, where the user would recognise it. */
  name?: string;
}

/** Upright JPEGs without metadata. The size is that of `bytes`. */
interface EncodedPhoto extends ImageSize {
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

export interface PhotoEncoder {
  /** Returns null when `uri` cannot be decoded as an image. */
  encodePhoto(uri: string): Promise<EncodedPhoto | null>;
  /** Deletes the temporary copy at `uri`. It never rejects. */
  releaseSource(uri: string): Promise<void>;
}

export interface PhotoFailure {
  reason: 'undecodable' | 'storage' | 'limit' | 'picker';
  name?: string;
}

/** Encodes a decoded `image` at both stored sizes with the platform's `encodeJpeg`. */
export async function encodePhotoVariants<Image extends ImageSize>(
  image: Image,
  encodeJpeg: (image: Image, maxEdge: number) => Promise<Uint8Array>,
): Promise<EncodedPhoto> {
  return {
    ...fitImageSize(image, PHOTO_MAX_EDGE_PX),
    bytes: await encodeJpeg(image, PHOTO_MAX_EDGE_PX),
    thumbnailBytes: await encodeJpeg(image, THUMBNAIL_MAX_EDGE_PX),
  };
}

/** Writes the full image and the thumbnail of `pendingPhoto`. A failure leaves neither file. */
export async function importPhoto(
  { id, uri, name }: PendingPhoto,
  { photoEncoder, photoFiles }: { photoEncoder: PhotoEncoder; photoFiles: PhotoFileStore },
): Promise<PhotoImage | PhotoFailure> {
  const fileNames = createPhotoFileNames(id);
  try {
    const encodedPhoto = await photoEncoder.encodePhoto(uri);
    if (encodedPhoto === null) return { reason: 'undecodable', name };
    await photoFiles.writeFile(fileNames.fileName, encodedPhoto.bytes);
    await photoFiles.writeFile(fileNames.thumbnailFileName, encodedPhoto.thumbnailBytes);
    return { id, width: encodedPhoto.width, height: encodedPhoto.height, ...fileNames };
  } catch {
    // A failed deletion is left to deleteAbandonedFiles.
    await photoFiles.deleteFile(fileNames.fileName).catch(() => undefined);
    return { reason: 'storage', name };
  }
}
