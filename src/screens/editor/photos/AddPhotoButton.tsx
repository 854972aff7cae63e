import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

interface AddPhotoButtonProps {
  /** Spans the card. Otherwise the button is a square cell of the grid. */
  isWide?: boolean;
  onPress: () => void;
}

export function AddPhotoButton({ isWide, onPress }: AddPhotoButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Add photo"
      style={[styles.button, isWide ? styles.wide : styles.square]}
      onPress={onPress}
    >
      <Icon name="camera-outline" size={24} color="primary" />
      <Text
        variant={isWide ? 'bodyStrong' : 'badge'}
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        Add photo
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  wide: { minHeight: 96 },
  square: { aspectRatio: 1, paddingHorizontal: SPACING.xs },
}));
