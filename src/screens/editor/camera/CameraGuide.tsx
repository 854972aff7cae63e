import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../../theme/createStyleHook';

const CORNER_BORDER_WIDTH = 3.5;

/** A square outline with corner marks, in which the scarf is framed. */
export function CameraGuide({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.guide, { width: size, height: size }]}>
      <View style={styles.outline} />
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The shadow's spread dims everything outside the guide.
  guide: { boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.35)' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.text,
    opacity: 0.5,
  },
  corner: { position: 'absolute', width: '9%', height: '9%', borderColor: colors.primary },
  top: { top: 0, borderTopWidth: CORNER_BORDER_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: CORNER_BORDER_WIDTH },
  left: { left: 0, borderLeftWidth: CORNER_BORDER_WIDTH },
  right: { right: 0, borderRightWidth: CORNER_BORDER_WIDTH },
}));
