import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { CollectionView } from './useCollectionView';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useQueryStore } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layout';

const VIEW_OPTIONS = [
  { value: 'gallery', label: 'Gallery', icon: 'grid-outline' },
  { value: 'list', label: 'List', icon: 'list-outline' },
  { value: 'lookbook', label: 'Lookbook', icon: 'book-outline' },
] as const;

// The window width that the whole label needs as a placeholder, at the default text size.
const FULL_PLACEHOLDER_MIN_WIDTH = 375;

interface SearchRowProps {
  view: CollectionView;
  onChangeView: (view: CollectionView) => void;
}

export function SearchRow({ view, onChangeView }: SearchRowProps): ReactNode {
  const navigation = useNavigation();

  function selectView(value: CollectionView | 'lookbook'): void {
    Keyboard.dismiss();
    if (value === 'lookbook') navigation.navigate('Lookbook');
    else onChangeView(value);
  }

  return (
    <View style={styles.row}>
      <CollectionSearchField />
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={selectView} />
    </View>
  );
}

function CollectionSearchField(): ReactNode {
  const { width } = useScaledWindowSize();
  const searchText = useQueryStore((state) => state.searchText);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  return (
    <SearchField
      label={ACTION_LABELS.searchScarves}
      placeholder={width < FULL_PLACEHOLDER_MIN_WIDTH ? 'Search' : undefined}
      value={searchText}
      onChangeText={(text) => updateQuery({ searchText: text })}
      style={layoutStyles.fill}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 2,
  },
});
