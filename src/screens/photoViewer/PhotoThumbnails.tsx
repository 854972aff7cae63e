import type { Photo } from '@silkfold/core/scarf/schema';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ScarfImage } from '../../components/ScarfImage';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

const BUTTON_SIZE = SIZES.button;
const BUTTON_GAP = 2;

interface PhotoThumbnailsProps {
  photos: readonly Photo[];
  photoIndex: number;
  onSelect: (photoIndex: number) => void;
}

export function PhotoThumbnails({ photos, photoIndex, onSelect }: PhotoThumbnailsProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  const centerCurrentThumbnail = useCallback(() => {
    const center = SPACING.gutter + photoIndex * (BUTTON_SIZE + BUTTON_GAP) + BUTTON_SIZE / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }, [photoIndex, width]);

  useEffect(centerCurrentThumbnail, [centerCurrentThumbnail]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={centerCurrentThumbnail}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={`Photograph ${index + 1}`}
          aria-checked={index === photoIndex}
          style={[styles.button, index === photoIndex && styles.selected]}
          onPress={() => onSelect(index)}
        >
          <ScarfImage photo={photo} style={layoutStyles.fill} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: BUTTON_GAP,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: 2,
    borderRadius: RADII.photo + 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
