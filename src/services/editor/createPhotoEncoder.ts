import { encodePhotoVariants, type PhotoEncoder } from '@silkfold/core/editor/importPhoto';
import { fitImageSize, PHOTO_JPEG_QUALITY, type ImageSize } from '@silkfold/core/scarf/photos';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { renderImage } from '../renderImage';

/** The cache files that the picker, the camera and the manipulator create. */
interface TemporaryFiles {
  readFile(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
}

/** The manipulator applies the EXIF orientation when it decodes, and writes no metadata. */
export function createPhotoEncoder(temporaryFiles: TemporaryFiles): PhotoEncoder {
  function deleteTemporaryFile(uri: string): Promise<void> {
    // The system clears the cache itself, and may have done so already.
    return temporaryFiles.deleteFile(uri).catch(() => undefined);
  }

  async function encodeJpeg(original: ImageRef, maxEdge: number): Promise<Uint8Array> {
    const image = await renderImage(original, ...listResizeSteps(original, maxEdge));
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
      .finally(() => image.release());
    return temporaryFiles.readFile(uri).finally(() => deleteTemporaryFile(uri));
  }

  return {
    async encodePhoto(uri) {
      const original = await renderImage(uri).catch(() => null);
      if (original === null) return null;
      return encodePhotoVariants(original, encodeJpeg).finally(() => original.release());
    },
    releaseSource: deleteTemporaryFile,
  };
}

/** Android resizes bilinearly, which aliases a fine pattern in any step that more than halves it. */
function listResizeSteps(size: ImageSize, maxEdge: number): ImageSize[] {
  const halvedEdge = Math.ceil(Math.max(size.width, size.height) / 2);
  const steps: ImageSize[] = [];
  for (let edge = halvedEdge; edge > maxEdge; edge = Math.ceil(edge / 2)) {
    steps.push(fitImageSize(size, edge));
  }
  return [...steps, fitImageSize(size, maxEdge)];
}
