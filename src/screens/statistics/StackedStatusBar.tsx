import type { ScarfStatus } from '@silkfold/core/scarf/fields';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

interface StackedStatusBarProps {
  rows: readonly { status: ScarfStatus; count: number }[];
}

export function StackedStatusBar({ rows }: StackedStatusBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {rows
        .filter(({ count }) => count > 0)
        .map(({ status, count }) => (
          <View
            key={status}
            style={[styles.segment, { flexGrow: count, backgroundColor: colors[status] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: SPACING.md, minWidth: SPACING.xs, borderRadius: SPACING.xs },
});
