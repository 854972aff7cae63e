import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { getFilterOptions } from '@silkfold/core/collection/filterOptions';
import {
  FILTER_FIELD_LABELS,
  FILTER_FIELDS,
  type FilterField,
} from '@silkfold/core/collection/filters';
import { formatCount } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FilterSheetState } from './useFilterSheet';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { SHEET_PADDING } from '../../../components/Sheet';
import { useQueryStore } from '../../../hooks/useStores';

// Includes the chip that opens the full list. Selected values are shown in addition.
const MAX_CHIP_COUNT = 6;

export function FilterOverview({ sheet }: { sheet: FilterSheetState }): ReactNode {
  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      {FILTER_FIELDS.map((field) => (
        <FieldChips key={field} field={field} sheet={sheet} />
      ))}
    </BottomSheetScrollView>
  );
}

function FieldChips({ field, sheet }: { field: FilterField; sheet: FilterSheetState }): ReactNode {
  const options = useQueryStore((state) => getFilterOptions(state.sortedEntries)[field]);
  const selectedValues = sheet.draftFilters[field];
  // A chip stays on display after it is deselected.
  const [initialValues] = useState(selectedValues);
  if (options.length === 0) return null;

  const leadingCount = options.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT;
  const visibleOptions = options.filter(
    ({ value }, index) => index < leadingCount || initialValues.includes(value),
  );
  return (
    <Field label={FILTER_FIELD_LABELS[field]}>
      <ChipGroup>
        {visibleOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => sheet.toggleValue(field, value)}
          />
        ))}
        {visibleOptions.length < options.length && (
          <Chip
            label={`All ${formatCount(options.length, field)}`}
            color="primary"
            trailingIcon="chevron-forward"
            onPress={() => sheet.setListedField(field)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.xs },
});
