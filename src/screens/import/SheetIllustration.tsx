import { EXAMPLE_SHEET_ROWS } from '@silkfold/core/import/exampleSheet';
import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import peonyImage from '../../../assets/illustrations/coeur-de-pivoine.webp';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';

const WIDTH = 340;
const HEIGHT = 220;
const COLUMN_WIDTHS = [142, 48, 80];

/** A scarf lying on the corner of a spreadsheet. */
export function SheetIllustration(): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const scale = Math.min(
    1,
    (window.width - 2 * SPACING.gutter) / WIDTH,
    (0.26 * window.height) / HEIGHT,
  );
  return (
    <View aria-hidden style={[styles.container, { height: HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.sheet}>
          {EXAMPLE_SHEET_ROWS.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.headerRow]}>
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant={rowIndex === 0 ? 'badge' : 'small'}
                  color={rowIndex === 0 ? 'primary' : 'textSecondary'}
                  allowFontScaling={false}
                  style={[styles.cell, { width: COLUMN_WIDTHS[columnIndex] }]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <View style={styles.frame}>
          <Image source={peonyImage} style={styles.image} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: WIDTH, height: HEIGHT },
  sheet: {
    position: 'absolute',
    top: SPACING.xl,
    left: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.photo,
    overflow: 'hidden',
    transform: [{ rotate: '-4deg' }],
  },
  row: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.muted },
  cell: { paddingLeft: SPACING.md, paddingVertical: 6 },
  frame: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.xl,
    borderRadius: RADII.photo,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '9deg' }],
  },
  image: { width: 124, height: 124, borderRadius: RADII.photo },
}));
