import { COVER_JPEG_QUALITY } from '@silkfold/core/export/pdf/covers';
import type { ImageSize } from '@silkfold/core/scarf/photos';
import { SaveFormat } from 'expo-image-manipulator';

import { renderImage } from '../renderImage';

/** Returns the image at `sourceUri` as a data URI, with the temporary file that the caller must delete. */
export async function resizeCover(
  sourceUri: string,
  size: ImageSize,
): Promise<{ dataUri: string; temporaryUri: string }> {
  const image = await renderImage(sourceUri, size);
  try {
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: COVER_JPEG_QUALITY,
      base64: true,
    });
    // The iOS print engine cannot load local files.
    return { dataUri: `data:image/jpeg;base64,${base64}`, temporaryUri: uri };
  } finally {
    image.release();
  }
}
