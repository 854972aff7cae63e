import type { SourceImage } from '@silkfold/core/editor/importPhoto';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoLibrary } from './editorServices';

/** The system's picker runs outside the app, so it needs no permission. */
export const photoLibrary: PhotoLibrary = {
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // Any lower quality makes the picker compress an image that is encoded again afterwards.
      quality: 1,
    });
    return toSourceImages(result);
  },
  async getUndeliveredImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toSourceImages(result) : [];
  },
};

function toSourceImages({ assets }: ImagePickerResult): SourceImage[] {
  return assets?.map(({ uri }) => ({ uri })) ?? [];
}
