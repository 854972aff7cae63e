import { getFilterOptions } from '@silkfold/core/collection/filterOptions';
import { FILTER_FIELD_LABELS, filterEntries } from '@silkfold/core/collection/filters';
import { searchEntries } from '@silkfold/core/collection/search';
import { formatScarfCount } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchableOptionList, ShortOptionList } from './FilterOptionList';
import { FilterOverview } from './FilterOverview';
import type { FilterSheetState } from './useFilterSheet';
import { Button } from '../../../components/Button';
import { FixedBar } from '../../../components/FixedBar';
import { Sheet } from '../../../components/Sheet';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useQueryStore } from '../../../hooks/useStores';

const MAX_SHORT_LIST_LENGTH = 6;

export function FilterSheet({ sheet }: { sheet: FilterSheetState }): ReactNode {
  const { isOpen, initialField, listedField, closeSheet } = sheet;
  const isShortList = useQueryStore(
    (state) =>
      initialField !== null &&
      getFilterOptions(state.sortedEntries)[initialField].length <= MAX_SHORT_LIST_LENGTH,
  );
  const OptionList = isShortList ? ShortOptionList : SearchableOptionList;
  // This handler is registered after the sheet's own, so it takes precedence.
  useBackHandler(isOpen && listedField !== initialField, () => sheet.setListedField(null));
  return (
    <Sheet
      title={listedField ? FILTER_FIELD_LABELS[listedField] : 'Filter'}
      isOpen={isOpen}
      isFullHeight={!isShortList}
      footer={<FilterActions sheet={sheet} />}
      onClose={closeSheet}
    >
      {listedField ? (
        <OptionList field={listedField} sheet={sheet} />
      ) : (
        <FilterOverview sheet={sheet} />
      )}
    </Sheet>
  );
}

function FilterActions({ sheet }: { sheet: FilterSheetState }): ReactNode {
  const sortedEntries = useQueryStore((state) => state.sortedEntries);
  const searchText = useQueryStore((state) => state.searchText);
  const matches = filterEntries(searchEntries(sortedEntries, searchText), sheet.draftFilters);
  return (
    <FixedBar style={styles.actions}>
      <Button label="Clear" variant="secondary" onPress={sheet.clearFilters} />
      <Button
        label={`Apply · ${formatScarfCount(matches.length)}`}
        style={styles.applyButton}
        onPress={sheet.applyFilters}
      />
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  applyButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
