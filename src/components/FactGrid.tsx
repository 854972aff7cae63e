import { NOT_RECORDED_LABEL, type DisplayField } from '@silkfold/core/scarf/labels';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useFontScale } from '../hooks/useFontScale';

const MIN_CELL_WIDTH = 110;

/** Labelled values in two columns, or one with large text. An odd last one takes the whole row. */
export function FactGrid({ fields }: { fields: readonly DisplayField[] }): ReactNode {
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  return (
    <View style={styles.grid}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible style={[styles.cell, { minWidth }]}>
          <Text variant="overline" color="textSecondary">
            {label}
          </Text>
          {value === null ? (
            <Text color="textSecondary">{NOT_RECORDED_LABEL}</Text>
          ) : (
            <Text variant="bodyMedium">{value}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1, gap: SPACING.xs },
});
