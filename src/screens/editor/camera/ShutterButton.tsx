import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export const SHUTTER_SIZE = 76;

export function ShutterButton({
  isEnabled,
  onPress,
}: {
  isEnabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Take the photo"
      disabled={!isEnabled}
      style={styles.ring}
      onPress={onPress}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.text },
}));
