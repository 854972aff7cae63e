import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { getFilterOptions, type FilterOption } from '@silkfold/core/collection/filterOptions';
import type { FilterField } from '@silkfold/core/collection/filters';
import { normalizeSearchText } from '@silkfold/core/collection/search';
import { formatScarfCount } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { FilterSheetState } from './useFilterSheet';
import { IconButton } from '../../../components/IconButton';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { SHEET_PADDING } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useQueryStore } from '../../../hooks/useStores';
import { createStyleHook } from '../../../theme/createStyleHook';
import { layoutStyles } from '../../../theme/layout';

interface OptionListProps {
  field: FilterField;
  sheet: FilterSheetState;
}

/** The options of `field`, for a sheet that fits its content. */
export function ShortOptionList({ field, sheet }: OptionListProps): ReactNode {
  const options = useQueryStore((state) => getFilterOptions(state.sortedEntries)[field]);
  if (options.length === 0) {
    return <Text color="textSecondary">None of your scarves has a {field} recorded yet.</Text>;
  }
  return (
    <View>
      {options.map((option) => (
        <FilterOptionRow key={option.value} option={option} field={field} sheet={sheet} />
      ))}
    </View>
  );
}

/** The options of `field`, virtualised, for a full-height sheet. */
export function SearchableOptionList({ field, sheet }: OptionListProps): ReactNode {
  const styles = useStyles();
  const options = useQueryStore((state) => getFilterOptions(state.sortedEntries)[field]);
  const [searchText, setSearchText] = useState('');
  const words = normalizeSearchText(searchText).split(' ');
  return (
    <>
      <View style={styles.searchRow}>
        {sheet.initialField === null && (
          <IconButton
            icon="chevron-back"
            label="All filters"
            style={styles.backButton}
            onPress={() => sheet.setListedField(null)}
          />
        )}
        <SearchField
          label={`Search ${field}s`}
          isInSheet
          value={searchText}
          onChangeText={setSearchText}
          style={layoutStyles.fill}
        />
      </View>
      <BottomSheetFlatList<FilterOption>
        data={options.filter(({ value }) => words.every((word) => value.includes(word)))}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <FilterOptionRow option={item} field={field} sheet={sheet} />}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            No {field} in your collection matches.
          </Text>
        }
      />
    </>
  );
}

function FilterOptionRow({
  option: { value, label, count },
  field,
  sheet,
}: OptionListProps & { option: FilterOption }): ReactNode {
  function toggleOption(): void {
    // Above the keyboard, the sheet has room for only a few rows.
    Keyboard.dismiss();
    sheet.toggleValue(field, value);
  }

  return (
    <OptionRow
      role="checkbox"
      label={label}
      detail={formatScarfCount(count)}
      isSelected={sheet.draftFilters[field].includes(value)}
      onPress={toggleOption}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  searchRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SHEET_PADDING,
    paddingBottom: SPACING.xs,
  },
  backButton: { backgroundColor: colors.muted },
  list: { paddingHorizontal: SHEET_PADDING },
  emptyText: { paddingVertical: SPACING.xxxl },
}));
