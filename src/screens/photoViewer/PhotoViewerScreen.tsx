import { getLivePhotos } from '@silkfold/core/scarf/photos';
import { selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { PhotoThumbnails } from './PhotoThumbnails';
import { ZoomGallery } from './ZoomGallery';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useQueryStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

export function PhotoViewerScreen({
  route,
  navigation,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const bottomInset = useBottomInset();
  const entry = useQueryStore((state) => selectUnlockedEntry(state, route.params.scarfId));
  const galleryRef = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(route.params.photoIndex);
  const photos = entry ? getLivePhotos(entry) : [];
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const isViewable = entry !== null && photos.length > 0;

  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  // A sync can lock or delete the scarf. The screen underneath says which.
  useEffect(() => {
    if (!isViewable) closeViewer();
  }, [isViewable, closeViewer]);

  if (!isViewable) return <Screen>{null}</Screen>;
  return (
    <Screen>
      <StackHeader
        title={entry.scarf.designName}
        left={<IconButton icon="close" label="Close" onPress={closeViewer} />}
      />
      <ZoomGallery
        ref={galleryRef}
        photos={photos}
        photoIndex={photoIndex}
        designName={entry.scarf.designName}
        onIndexChange={setSelectedIndex}
        onDismiss={closeViewer}
      />
      <View style={{ paddingBottom: bottomInset }}>
        {photos.length > 1 && (
          <PhotoThumbnails
            photos={photos}
            photoIndex={photoIndex}
            onSelect={(index) => galleryRef.current?.setIndex(index)}
          />
        )}
      </View>
    </Screen>
  );
}
