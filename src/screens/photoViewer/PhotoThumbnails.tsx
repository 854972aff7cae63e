import type { Photo } from '@silkfold/core/scarf/schema';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScarfImage } from '../../components/ScarfImage';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';

interface PhotoThumbnailsProps {
  photos: readonly Photo[];
  photoIndex: number;
  onSelect: (photoIndex: number) => void;
}

export function PhotoThumbnails({ photos, photoIndex, onSelect }: PhotoThumbnailsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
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
          <ScarfImage photo={photo} style={styles.thumbnail} />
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
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  button: { padding: 2, borderRadius: RADII.photo + 4, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget },
}));
