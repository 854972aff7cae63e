import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, type ScrollViewProps } from 'react-native';

import { LockedBanner } from './LockedBanner';
import { NoResults } from './NoResults';
import { CARD_MARGIN, ScarfCard } from './ScarfCard';
import type { CollectionView } from './useCollectionView';
import { useListEntries } from './useListEntries';
import type { Selection } from './useSelection';
import { useStores } from '../../context/AppContext';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';

// Each column appears from its scaled window width. With DRAW_DISTANCE, these keep at most 40 cards mounted.
const COLUMN_BREAKPOINTS: Record<CollectionView, readonly number[]> = {
  gallery: [0, 270, 560, 760, 1100],
  list: [0, 720],
};
const DRAW_DISTANCE = 250;
// FlashList would otherwise follow the first visible card to its index in a re-sorted list.
const CONTENT_POSITION_CONFIG = { disabled: true };
const QUERY_KEYS = ['searchText', 'filters', 'sortOrder'] as const;

interface ScarfListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  view: CollectionView;
  selection: Selection;
  notices: ReactElement | null;
}

export function ScarfList({ view, selection, notices, refreshControl }: ScarfListProps): ReactNode {
  const navigation = useNavigation();
  const { width } = useScaledWindowSize();
  const entries = useListEntries();
  const listRef = useScrollResetOnQueryChange();
  const { selectedIds, toggleScarf } = selection;
  const columnCount = COLUMN_BREAKPOINTS[view].filter((minWidth) => width >= minWidth).length;

  useScrollToTop(listRef);

  const openScarf = useCallback(
    (scarfId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ScarfDetail', { scarfId });
    },
    [navigation],
  );
  const renderCard = useCallback<ListRenderItem<ScarfEntry>>(
    ({ item }) => (
      <ScarfCard
        entry={item}
        view={view}
        isSelected={selectedIds?.has(item.id)}
        isFullWidth={columnCount === 1}
        onOpen={openScarf}
        onToggle={toggleScarf}
      />
    ),
    [view, columnCount, selectedIds, openScarf, toggleScarf],
  );

  return (
    <FlashList
      // The measured sizes of one layout do not apply to another.
      key={`${view}-${columnCount}`}
      ref={listRef}
      testID="scarf-list"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderCard}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={notices}
      ListHeaderComponentStyle={styles.fullWidthRow}
      ListEmptyComponent={NoResults}
      ListFooterComponent={LockedBanner}
      ListFooterComponentStyle={styles.fullWidthRow}
    />
  );
}

function useScrollResetOnQueryChange(): RefObject<FlashListRef<ScarfEntry> | null> {
  const { query } = useStores();
  const listRef = useRef<FlashListRef<ScarfEntry>>(null);
  useEffect(
    () =>
      query.subscribe((state, previousState) => {
        if (QUERY_KEYS.some((key) => state[key] !== previousState[key])) {
          listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
      }),
    [query],
  );
  return listRef;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.gutter - CARD_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SIZES.addButton + 2 * SPACING.gutter,
  },
  fullWidthRow: { paddingHorizontal: CARD_MARGIN },
});
