import type { CollectionStatistics } from '@silkfold/core/collection/statistics';
import {
  formatSpendFootnote,
  formatWantCount,
  SPEND_TITLE,
} from '@silkfold/core/collection/statisticsText';
import { formatNumber } from '@silkfold/core/content/counts';
import { formatPrice } from '@silkfold/core/scarf/money';
import { SPACING } from '@silkfold/core/theme/tokens';
import { splitIntoBatches } from '@silkfold/core/utils/batches';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsTablet } from '../../hooks/useIsTablet';

// A longer total does not fit on one line of a 320-point screen in the title size.
const MAX_TITLE_LENGTH = 16;
const COUNT_DIGIT_WIDTH = 27;
const MIN_COUNT_DIGITS = 3;
const MAX_PAIRED_TOTAL_LENGTH = 10;
const MAX_SIDE_BY_SIDE_CURRENCY_COUNT = 5;

export function TotalCards({ statistics }: { statistics: CollectionStatistics }): ReactNode {
  const { scarfCount, wantCount, spend } = statistics;
  const footnote = formatSpendFootnote(statistics);
  const fontScale = useFontScale();
  const columnStyle = useIsTablet() && styles.equalColumn;
  // The count alone sets its card's width, so that the caption wraps before the cards do.
  const countWidth =
    Math.max(MIN_COUNT_DIGITS, String(scarfCount).length + 0.5) * COUNT_DIGIT_WIDTH * fontScale;
  const { locale } = useServices().region;
  const [mainTotal = '—', ...otherTotals] = spend.map(({ totalMinor, currency }) =>
    formatPrice(totalMinor, currency, locale),
  );
  const isStacked = spend.length > MAX_SIDE_BY_SIDE_CURRENCY_COUNT;
  const totalsPerLine = otherTotals.every((total) => total.length <= MAX_PAIRED_TOTAL_LENGTH)
    ? 2
    : 1;
  const lines = isStacked
    ? otherTotals
    : splitIntoBatches(otherTotals, totalsPerLine).map((totals) => totals.join(' · '));

  return (
    <View style={styles.row}>
      <Card
        accessible
        style={[styles.card, { flexBasis: countWidth + 2 * SPACING.lg }, columnStyle]}
      >
        <Text variant="overline" color="textSecondary">
          Scarves
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.scarfCount}>
          {formatNumber(scarfCount)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatWantCount(wantCount)}
        </Text>
      </Card>
      <Card accessible style={[styles.card, isStacked && styles.fullWidth, columnStyle]}>
        <Text variant="overline" color="textSecondary">
          {SPEND_TITLE}
        </Text>
        <Text
          variant={mainTotal.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {mainTotal}
        </Text>
        <View style={isStacked && styles.grid}>
          {lines.map((line) => (
            <Text key={line} variant="label" style={isStacked && styles.gridCell}>
              {line}
            </Text>
          ))}
        </View>
        {footnote && (
          <Text variant="small" color="textSecondary">
            {footnote}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginVertical: SPACING.xs },
  gridCell: { minWidth: '50%', paddingRight: SPACING.sm },
  fullWidth: { width: '100%' },
  equalColumn: { flexBasis: 0 },
  scarfCount: { fontSize: 44, lineHeight: 52 },
});
