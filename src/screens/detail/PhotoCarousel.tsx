import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatPosition } from '@silkfold/core/content/counts';
import { fitPhotoFrame } from '@silkfold/core/scarf/photos';
import type { Photo } from '@silkfold/core/scarf/schema';
import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { ScarfImage } from '../../components/ScarfImage';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';

// Leaves the scarf's name on screen below the photo.
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

interface PhotoCarouselProps {
  scarfId: string;
  photos: readonly Photo[];
}

export function PhotoCarousel({ scarfId, photos }: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  const pageWidth = Math.min(window.width, MAX_CONTENT_WIDTH);
  const maxWidth = pageWidth - 2 * SPACING.gutter;
  const bounds = {
    width: maxWidth,
    height: Math.min(maxWidth, window.height * MAX_WINDOW_HEIGHT_FRACTION),
  };
  const pageHeight = Math.max(...photos.map((photo) => fitPhotoFrame(photo, bounds).height));

  return (
    <View style={styles.carousel}>
      <FlatList
        testID="photo-carousel"
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(photo) => photo.id}
        // A decoded photo takes up to 16 MB, so only the adjacent pages stay mounted.
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
        contentContainerStyle={styles.pages}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        renderItem={({ item: photo, index: photoIndex }) => (
          <View style={[styles.page, { width: pageWidth, height: pageHeight }]}>
            <Touchable
              aria-label={`${ACTION_LABELS.enlargePhoto} ${formatPosition(photoIndex, photos.length)}`}
              style={styles.frame}
              onPress={() => navigation.navigate('PhotoViewer', { scarfId, photoIndex })}
            >
              <ScarfImage photo={photo} variant="full" style={fitPhotoFrame(photo, bounds)} />
            </Touchable>
          </View>
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The list clips its content, so it extends into the surrounding space for the photo's shadow.
  carousel: { marginHorizontal: -SPACING.gutter, marginBottom: -SPACING.sm },
  pages: { paddingBottom: SPACING.md },
  page: { alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: RADII.photo, boxShadow: SHADOWS.photo },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 5, paddingBottom: SPACING.sm },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary, opacity: 0.3 },
  activeDot: { width: 16, opacity: 1 },
}));
