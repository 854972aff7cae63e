import { formatPhotoLabel, formatRemovePhotoLabel } from '@silkfold/core/editor/editorText';
import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../../components/Icon';
import { ScarfImage } from '../../../components/ScarfImage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useEditorStore } from '../EditorContext';

const REMOVE_BUTTON_SIZE = 24;

interface PhotoTileProps {
  photo: PhotoImage;
  index: number;
  onPress: () => void;
}

export function PhotoTile({ photo, index, onPress }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const removePhoto = useEditorStore((state) => state.removePhoto);
  return (
    <View>
      <Sortable.Handle>
        {/* Unlike onPress, onTap does not compete with the drag gesture. */}
        <Sortable.Touchable onTap={onPress}>
          <Touchable
            aria-label={formatPhotoLabel(index)}
            accessibilityHint="Shows it larger, with buttons to move it"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={onPress}
          >
            <ScarfImage photo={photo} style={styles.tile} />
            {index === 0 && (
              <View style={styles.coverBadge}>
                <Text variant="badge" maxFontSizeMultiplier={1.2}>
                  Cover
                </Text>
              </View>
            )}
          </Touchable>
        </Sortable.Touchable>
      </Sortable.Handle>
      <Touchable
        aria-label={formatRemovePhotoLabel(index)}
        hitSlop={(SIZES.touchTarget - REMOVE_BUTTON_SIZE) / 2}
        style={styles.removeButton}
        onPress={() => removePhoto(photo.id)}
      >
        <Icon name="close" size={16} color="surface" />
      </Touchable>
    </View>
  );
}

export function PendingPhotoTile(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, styles.pending]}>
      <ActivityIndicator color={colors.primary} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The drag handle, not the image, receives the pointer.
  tile: { aspectRatio: 1, borderRadius: RADII.photo, pointerEvents: 'none' },
  pending: { justifyContent: 'center', backgroundColor: colors.muted },
  coverBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
