import {
  LEADING_ROW_COUNT,
  sumCounts,
  type Breakdown,
  type BreakdownRow,
} from '@silkfold/core/collection/statisticsBreakdowns';
import { BREAKDOWN_TEXT, type BreakdownName } from '@silkfold/core/collection/statisticsText';
import { formatCount } from '@silkfold/core/content/counts';
import { NOT_RECORDED_LABEL } from '@silkfold/core/scarf/labels';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountRow } from './CountRow';
import { CountSheet } from './CountSheet';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

interface BreakdownCardProps {
  name: BreakdownName;
  breakdown: Breakdown;
  onSelect: (row: BreakdownRow) => void;
}

export function BreakdownCard({ name, breakdown, onSelect }: BreakdownCardProps): ReactNode {
  const { rows, maxCount, notRecordedCount } = breakdown;
  const { title, noun, emptyHint } = BREAKDOWN_TEXT[name];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherRows = rows.slice(LEADING_ROW_COUNT);

  function renderRow(row: BreakdownRow): ReactElement {
    return (
      <CountRow
        key={row.label}
        label={row.label}
        count={row.count}
        maxCount={maxCount}
        hasShortLabel={name === 'decades'}
        onPress={() => {
          setIsSheetOpen(false);
          onSelect(row);
        }}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {rows.length === 0 && (
        <Text variant="small" color="textSecondary">
          {emptyHint}
        </Text>
      )}
      <View>
        {rows.slice(0, LEADING_ROW_COUNT).map(renderRow)}
        {otherRows.length > 0 && (
          <CountRow
            label={formatCount(otherRows.length, `other ${noun}`)}
            count={sumCounts(otherRows)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {notRecordedCount > 0 && <CountRow label={NOT_RECORDED_LABEL} count={notRecordedCount} />}
      </View>
      <CountSheet
        title={title}
        isOpen={isSheetOpen}
        rows={rows}
        renderRow={renderRow}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: SPACING.sm } });
