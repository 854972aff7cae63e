import type { ImageSize } from '@silkfold/core/scarf/photos';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/** Resizes to each of `sizes` in turn. The caller must release the result, whose bitmap lives outside the JavaScript heap. */
export async function renderImage(
  source: string | ImageRef,
  ...sizes: ImageSize[]
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    sizes.forEach((size) => context.resize(size));
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
