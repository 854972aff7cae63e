import { getCountAxis, getTickStep } from '@silkfold/core/collection/statisticsChart';
import { formatNumber } from '@silkfold/core/content/counts';
import { SPACING, TYPE_SCALE } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartColumn, type ChartProps } from './ChartColumn';
import { Text } from '../../components/Text';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

const PLOT_HEIGHT_IN_LINES = 7;
const YEAR_TICK_LENGTH = 6;
const YEAR_LABEL_WIDTH = 80;

/** A chart of many years, with gridlines and a label on round years only. */
export function AxisChart({ acquisitions, characterCapacity }: ChartProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { maxValue, ticks } = getCountAxis(acquisitions);
  const yearStep = getTickStep(acquisitions.length, characterCapacity / YEAR_TICK_LENGTH);
  const lineHeight = TYPE_SCALE.small.lineHeight * fontScale;
  const plotHeight = PLOT_HEIGHT_IN_LINES * lineHeight;

  return (
    <View style={styles.chart}>
      <View style={[styles.ticks, { height: plotHeight + lineHeight }]}>
        {ticks.map((tick) => (
          <Text key={tick} variant="small" color="textSecondary" align="right">
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <View style={layoutStyles.fill}>
        <View style={[styles.plot, { height: plotHeight, marginTop: lineHeight / 2 }]}>
          <View style={[StyleSheet.absoluteFill, styles.ticks]}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridline} />
            ))}
          </View>
          {acquisitions.map(({ year, count }, index) => (
            <View key={year} style={layoutStyles.fill}>
              <ChartColumn
                height={(plotHeight * count) / maxValue}
                isLatest={index === acquisitions.length - 1}
              />
            </View>
          ))}
        </View>
        <View style={{ height: lineHeight }}>
          {acquisitions.map(
            ({ year }, index) =>
              year % yearStep === 0 && (
                <Text
                  key={year}
                  variant="small"
                  color="textSecondary"
                  align="center"
                  style={[
                    styles.yearLabel,
                    { left: `${(100 * (index + 0.5)) / acquisitions.length}%` },
                  ]}
                >
                  {year}
                </Text>
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.xs },
  ticks: { justifyContent: 'space-between' },
  plot: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: SPACING.sm },
  gridline: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  yearLabel: { position: 'absolute', width: YEAR_LABEL_WIDTH, marginLeft: -YEAR_LABEL_WIDTH / 2 },
}));
