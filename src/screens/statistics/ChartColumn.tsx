import type { YearCount } from '@silkfold/core/collection/statistics';
import { RADII } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

export interface ChartProps {
  acquisitions: readonly YearCount[];
  /** The number of label characters that fit across the chart. */
  characterCapacity: number;
}

export function ChartColumn({
  height,
  isLatest,
}: {
  height: number;
  isLatest: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.column, { height }, isLatest && styles.latest, height === 0 && styles.empty]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  column: {
    alignSelf: 'center',
    width: '64%',
    maxWidth: 40,
    minHeight: 2,
    borderTopLeftRadius: RADII.photo,
    borderTopRightRadius: RADII.photo,
    backgroundColor: colors.primary,
  },
  latest: { backgroundColor: colors.accent },
  empty: { backgroundColor: colors.border },
}));
