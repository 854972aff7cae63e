import { getMaxCount } from '@silkfold/core/collection/statisticsBreakdowns';
import { formatNumber } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartColumn, type ChartProps } from './ChartColumn';
import { Text } from '../../components/Text';
import { useIsTablet } from '../../hooks/useIsTablet';

const PHONE_PLOT_HEIGHT = 76;
const TABLET_PLOT_HEIGHT = 132;
const FULL_YEAR_LENGTH = 5;

/** A chart of few enough years for each column to show its count and its year. */
export function LabelledChart({ acquisitions, characterCapacity }: ChartProps): ReactNode {
  const plotHeight = useIsTablet() ? TABLET_PLOT_HEIGHT : PHONE_PLOT_HEIGHT;
  const maxCount = getMaxCount(acquisitions);
  const hasFullYears = acquisitions.length * FULL_YEAR_LENGTH <= characterCapacity;
  return (
    <View style={styles.chart}>
      {acquisitions.map(({ year, count }, index) => (
        <View key={year} style={styles.year}>
          <Text variant="badge" color={count === 0 ? 'textSecondary' : 'text'}>
            {formatNumber(count)}
          </Text>
          <ChartColumn
            height={(plotHeight * count) / maxCount}
            isLatest={index === acquisitions.length - 1}
          />
          <Text variant="small" color="textSecondary">
            {hasFullYears ? year : `’${String(year).slice(-2)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  year: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
