import { encodePhotoVariants, type PhotoEncoder } from '@silkfold/core/editor/importPhoto';
import { PHOTO_JPEG_QUALITY } from '@silkfold/core/scarf/photos';

import { encodeJpeg } from './encodeJpeg';

/** Its sources are object URLs. */
export const browserPhotoEncoder: PhotoEncoder = {
  async encodePhoto(objectUrl) {
    const bitmap = await decodeImage(objectUrl).catch(() => null);
    if (bitmap === null) return null;
    return encodePhotoVariants(bitmap, encodeBytes).finally(() => bitmap.close());
  },
  releaseSource: async (objectUrl) => URL.revokeObjectURL(objectUrl),
};

/** The browser applies the EXIF orientation. */
async function decodeImage(objectUrl: string): Promise<ImageBitmap> {
  const image = new Image();
  image.src = objectUrl;
  await image.decode();
  return createImageBitmap(image);
}

async function encodeBytes(bitmap: ImageBitmap, maxEdge: number): Promise<Uint8Array> {
  const blob = await encodeJpeg(bitmap, maxEdge, PHOTO_JPEG_QUALITY);
  return new Uint8Array(await blob.arrayBuffer());
}
