import { listActiveFilters } from '@silkfold/core/collection/activeFilters';
import {
  FILTER_FIELD_LABELS,
  toggleFilterValue,
  type FilterField,
} from '@silkfold/core/collection/filters';
import {
  formatFilterButtonLabel,
  formatRemoveFilterLabel,
} from '@silkfold/core/content/collection';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { useFilterSheet } from './useFilterSheet';
import { Chip } from '../../../components/Chip';
import { FixedBar } from '../../../components/FixedBar';
import { useQueryStore } from '../../../hooks/useStores';

const CHIP_FIELDS: readonly FilterField[] = ['size', 'designer', 'season', 'year', 'status'];

export function FilterChipRow(): ReactNode {
  const filters = useQueryStore((state) => state.filters);
  const sortedEntries = useQueryStore((state) => state.sortedEntries);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const sheet = useFilterSheet();
  const scrollViewRef = useRef<ScrollView>(null);
  const activeFilters = listActiveFilters(filters, sortedEntries);

  // Active filters come first, so a row that is scrolled to its end would hide them.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);

  return (
    <FixedBar>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        // iOS ignores a tap on the status bar while two scroll views accept it.
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Chip
          icon="options-outline"
          label={formatFilterButtonLabel(activeFilters.length)}
          onPress={() => sheet.openSheet(null)}
        />
        {activeFilters.map(({ field, value, label }) => (
          <Chip
            key={`${field}:${value}`}
            label={label}
            aria-label={formatRemoveFilterLabel(label)}
            isSelected
            trailingIcon="close"
            style={styles.activeChip}
            onPress={() => updateQuery({ filters: toggleFilterValue(filters, field, value) })}
          />
        ))}
        {CHIP_FIELDS.filter((field) => filters[field].length === 0).map((field) => (
          <Chip
            key={field}
            label={FILTER_FIELD_LABELS[field]}
            aria-label={`Filter by ${field}`}
            trailingIcon="chevron-down"
            onPress={() => sheet.openSheet(field)}
          />
        ))}
      </ScrollView>
      <FilterSheet sheet={sheet} />
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
  activeChip: { maxWidth: 220 },
});
