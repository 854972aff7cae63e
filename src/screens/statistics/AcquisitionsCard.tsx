import type { CollectionStatistics } from '@silkfold/core/collection/statistics';
import { getMaxCount } from '@silkfold/core/collection/statisticsBreakdowns';
import {
  ACQUISITIONS_TITLE,
  describeAcquisitions,
  formatChartCaption,
} from '@silkfold/core/collection/statisticsText';
import { formatNumber } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AxisChart } from './AxisChart';
import { CountRow } from './CountRow';
import { CountSheet } from './CountSheet';
import { LabelledChart } from './LabelledChart';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFontScale } from '../../hooks/useFontScale';

const LABEL_CHARACTER_WIDTH = 9;
const SHORT_YEAR_LENGTH = 3;

export function AcquisitionsCard({ statistics }: { statistics: CollectionStatistics }): ReactNode {
  const { acquisitions } = statistics;
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const maxCount = getMaxCount(acquisitions);
  const chartWidth = width - 2 * (SPACING.gutter + SPACING.lg);
  const characterCapacity = chartWidth / (LABEL_CHARACTER_WIDTH * fontScale);
  const labelLength = Math.max(SHORT_YEAR_LENGTH, formatNumber(maxCount).length);
  const isDense = acquisitions.length * labelLength > characterCapacity;
  const Chart = isDense ? AxisChart : LabelledChart;
  const caption = formatChartCaption(statistics);

  return (
    <Card>
      <Text role="heading" variant="heading">
        {ACQUISITIONS_TITLE}
      </Text>
      {acquisitions.length > 0 && (
        <View role="img" accessible aria-label={describeAcquisitions(acquisitions)}>
          <Chart acquisitions={acquisitions} characterCapacity={characterCapacity} />
        </View>
      )}
      {caption !== '' && (
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      )}
      {isDense && (
        <Button
          label="See each year"
          variant="text"
          isCompact
          style={styles.action}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <CountSheet
        title={ACQUISITIONS_TITLE}
        isOpen={isSheetOpen}
        rows={[...acquisitions].reverse()}
        renderRow={({ year, count }) => (
          <CountRow label={String(year)} count={count} maxCount={maxCount} hasShortLabel />
        )}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
