import { SORT_ORDER_LABELS, SORT_ORDERS, type SortOrder } from '@silkfold/core/collection/sort';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatResultCount } from '@silkfold/core/content/collection';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedBar } from '../../components/FixedBar';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useQueryStore } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layout';

export function SortRow(): ReactNode {
  const sortOrder = useQueryStore((state) => state.sortOrder);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSortOrder(selectedOrder: SortOrder): void {
    setIsSheetOpen(false);
    updateQuery({ sortOrder: selectedOrder });
  }

  return (
    <FixedBar style={styles.row}>
      <ResultCount />
      <Touchable
        aria-label={`Sort: ${SORT_ORDER_LABELS[sortOrder]}`}
        style={styles.sortButton}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="swap-vertical" size={15} />
        <Text variant="label">{SORT_ORDER_LABELS[sortOrder]}</Text>
      </Touchable>
      <Sheet
        title={ACTION_LABELS.sortScarves}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup">
          {SORT_ORDERS.map((order) => (
            <OptionRow
              key={order}
              label={SORT_ORDER_LABELS[order]}
              isSelected={order === sortOrder}
              onPress={() => selectSortOrder(order)}
            />
          ))}
        </View>
      </Sheet>
    </FixedBar>
  );
}

function ResultCount(): ReactNode {
  const text = useQueryStore((state) =>
    formatResultCount(state.visibleEntries.length, state.sortedEntries.length),
  );
  return (
    <Text variant="small" color="textSecondary" aria-live="polite" style={layoutStyles.fill}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.gutter,
  },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
