import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Currency } from '@silkfold/core/scarf/currencies';
import { searchCurrencies } from '@silkfold/core/scarf/searchCurrencies';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, SHEET_PADDING } from './Sheet';
import { Text } from './Text';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

interface CurrencySheetProps extends CurrencyListProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CurrencySheet({
  isOpen,
  selectedCode,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactNode {
  function selectCurrency(code: string): void {
    onSelect(code);
    onClose();
  }

  return (
    <Sheet title="Currency" isFullHeight isOpen={isOpen} onClose={onClose}>
      <CurrencyList selectedCode={selectedCode} onSelect={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  // The rows keep their order while the sheet closes after a selection.
  const [initialCode] = useState(selectedCode);
  return (
    <>
      <SearchField
        label="Search currencies"
        isInSheet
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <BottomSheetFlatList<Currency>
        data={searchCurrencies(searchText, initialCode)}
        keyExtractor={(currency) => currency.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={name}
            detail={code}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            No currency matches. Try a country, or a code such as EUR.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SHEET_PADDING, marginBottom: SPACING.xs },
  list: { paddingHorizontal: SHEET_PADDING },
  emptyText: { paddingVertical: SPACING.xxxl },
});
