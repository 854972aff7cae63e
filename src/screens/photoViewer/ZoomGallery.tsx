import { fitPhotoFrame, type ImageSize } from '@silkfold/core/scarf/photos';
import type { Photo } from '@silkfold/core/scarf/schema';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { ScarfImage } from '../../components/ScarfImage';
import { layoutStyles } from '../../theme/layout';

const MAX_SCALE = 5;
const DISMISS_DISTANCE = 100;

interface ZoomGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: readonly Photo[];
  /** The gallery starts at this index. Later changes go through `ref`. */
  photoIndex: number;
  designName: string;
  onIndexChange: (photoIndex: number) => void;
  /** Called after a vertical drag, once per frame until the photo has moved back. */
  onDismiss: () => void;
}

/** Pinch or double-tap to zoom, swipe to the next photo, or drag vertically to dismiss. */
export function ZoomGallery({
  ref,
  photos,
  photoIndex,
  designName,
  onIndexChange,
  onDismiss,
}: ZoomGalleryProps): ReactNode {
  const [bounds, setBounds] = useState<ImageSize>(useWindowDimensions());

  function handleVerticalPull({ released, translateY }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
  }

  return (
    <View style={layoutStyles.fill} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <Gallery
        // Gallery keeps an index that is out of range when a sync removes a photo.
        key={photos.length}
        ref={ref}
        data={[...photos]}
        keyExtractor={(photo) => photo.id}
        initialIndex={photoIndex}
        windowSize={3}
        gap={SPACING.lg}
        maxScale={MAX_SCALE}
        onIndexChange={onIndexChange}
        onVerticalPull={handleVerticalPull}
        renderItem={(photo, index) => (
          <View aria-hidden={index !== photoIndex}>
            <ScarfImage
              photo={photo}
              variant="full"
              isZoomable
              label={`${designName}, photograph ${index + 1}`}
              style={[styles.photo, fitPhotoFrame(photo, bounds)]}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: 0 } });
