import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles } from '../theme/layout';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.labels}>
        <Text variant="label" style={layoutStyles.fill}>
          {label}
        </Text>
        <Text variant="small" color="textSecondary">
          {percentage}%
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  track: {
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
