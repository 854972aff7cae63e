import type { ImageSize } from '@silkfold/core/scarf/photos';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/** The caller must release the result, whose bitmap lives outside the JavaScript heap. */
export async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}
