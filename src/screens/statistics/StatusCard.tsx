import type { StatusRow } from '@silkfold/core/collection/statisticsBreakdowns';
import { describeCount } from '@silkfold/core/collection/statisticsText';
import { formatNumber } from '@silkfold/core/content/counts';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackedStatusBar } from './StackedStatusBar';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';

interface StatusCardProps {
  rows: readonly StatusRow[];
  onSelect: (row: StatusRow) => void;
}

export function StatusCard({ rows, onSelect }: StatusCardProps): ReactNode {
  const columnStyle = useIsNarrowForText() && styles.column;

  function renderRow(row: StatusRow): ReactNode {
    const Item = row.count > 0 ? Touchable : View;
    return (
      <Item
        key={row.status}
        aria-label={describeCount(row)}
        accessible
        style={styles.item}
        onPress={() => onSelect(row)}
      >
        <StatusBadge status={row.status} />
        <Text variant="bodyStrong">{formatNumber(row.count)}</Text>
      </Item>
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Status
      </Text>
      <StackedStatusBar rows={rows} />
      {/* When one line is too narrow, both pairs shrink and wrap, which makes two aligned columns. */}
      <View style={[styles.legend, columnStyle]}>
        <View style={[styles.pair, columnStyle]}>{rows.slice(0, 2).map(renderRow)}</View>
        <View style={[styles.pair, columnStyle]}>{rows.slice(2).map(renderRow)}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  legend: { flexDirection: 'row', columnGap: SPACING.sm, marginTop: -SPACING.sm },
  pair: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  column: { flexDirection: 'column', flexWrap: 'nowrap' },
  item: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 5,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
});
