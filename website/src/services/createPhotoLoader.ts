import type { MediaStore } from '@silkfold/core/backend/backend';
import { getMediaKey, type PhotoVariant } from '@silkfold/core/backend/mediaKeys';
import type { PhotoFileStore } from '@silkfold/core/db/storage';
import type { PhotoImage } from '@silkfold/core/scarf/schema';

import { createDownloadQueue } from './createDownloadQueue';
import { createObjectUrlCache } from './createObjectUrlCache';

const MAX_OBJECT_URL_BYTE_LENGTH = 64 * 1024 * 1024;

interface PhotoRequest {
  ownerId: string;
  scarfId: string;
  photo: Pick<PhotoImage, 'id' | 'fileName' | 'thumbnailFileName'>;
  variant: PhotoVariant;
}

/** Loads photos on demand. It keeps their bytes, so an image stays available after its signed URL expires. */
export interface PhotoLoader {
  /** Returns null when the photo has not been uploaded yet. Rejects with BackendError. */
  readPhoto(request: PhotoRequest, signal?: AbortSignal): Promise<Uint8Array | null>;
  /** Like readPhoto, but returns an object URL. */
  loadUrl(request: PhotoRequest, signal?: AbortSignal): Promise<string | null>;
  getLoadedUrl(request: PhotoRequest): string | null;
  clearCache(): Promise<void>;
}

interface PhotoLoaderOptions {
  /** The photos that were added in this browser. */
  photoFiles: PhotoFileStore;
  /** Downloaded photos by media key. The bytes at a key never change. */
  downloadCache: PhotoFileStore;
  mediaStore: MediaStore;
}

export function createPhotoLoader({
  photoFiles,
  downloadCache,
  mediaStore,
}: PhotoLoaderOptions): PhotoLoader {
  const objectUrls = createObjectUrlCache(MAX_OBJECT_URL_BYTE_LENGTH);
  // Separate queues, so that an opened photo does not wait for a page of thumbnails.
  const queueByVariant = { thumbnail: createDownloadQueue(), full: createDownloadQueue() };
  let cacheGeneration = 0;

  const readPhoto: PhotoLoader['readPhoto'] = async (request, signal) => {
    const { photo, variant } = request;
    const key = getRequestKey(request);
    const initialGeneration = cacheGeneration;
    const fileName = variant === 'full' ? photo.fileName : photo.thumbnailFileName;
    const localBytes = fileName === null ? null : await photoFiles.readFile(fileName);
    const storedBytes = localBytes ?? (await downloadCache.readFile(key));
    if (storedBytes) return storedBytes;

    const bytes = await queueByVariant[variant](() => mediaStore.get(key), signal);
    // A download that ends after sign-out must leave nothing in the browser.
    if (bytes === null || cacheGeneration !== initialGeneration) return null;
    // On a full disk the photo is still shown, and downloaded again next time.
    await downloadCache.writeFile(key, bytes).catch(() => undefined);
    return bytes;
  };

  return {
    readPhoto,
    async loadUrl(request, signal) {
      const bytes = await readPhoto(request, signal);
      return bytes && objectUrls.createUrl(getRequestKey(request), bytes);
    },
    getLoadedUrl: (request) => objectUrls.getUrl(getRequestKey(request)),
    async clearCache() {
      cacheGeneration += 1;
      objectUrls.revokeUrls();
      const keys = await downloadCache.listFileNames();
      await Promise.all(keys.map((key) => downloadCache.deleteFile(key)));
    },
  };
}

function getRequestKey({ ownerId, scarfId, photo, variant }: PhotoRequest): string {
  return getMediaKey({ ownerId, scarfId, photoId: photo.id }, variant);
}
