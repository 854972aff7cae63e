import { SPACING } from '@silkfold/core/theme/tokens';
import { StyleSheet } from 'react-native';

/** Forms and text stop widening here on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The centred column of a screen, with its gutters. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
