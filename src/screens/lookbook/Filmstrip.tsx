import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { PagingProps } from './Pager';
import { Icon } from '../../components/Icon';
import { ScarfImage } from '../../components/ScarfImage';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

const ITEM_WIDTH = SIZES.input;

export function Filmstrip({
  entries,
  pageIndex,
  pageCount,
  onSelectPage,
}: PagingProps & { entries: readonly ScarfEntry[] }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const marginBottom = Math.max(useBottomInset(), SPACING.md);
  const listRef = useRef<FlatList<number>>(null);
  const [initialIndex] = useState(pageIndex);
  const scrolledIndexRef = useRef(pageIndex);
  const pageIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );

  useEffect(() => {
    // On mount, initialScrollIndex applies. An animation would pass every earlier thumbnail.
    if (pageIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = pageIndex;
    listRef.current?.scrollToOffset({ offset: pageIndex * ITEM_WIDTH });
  }, [pageIndex]);

  function renderThumbnail({ index }: { index: number }): ReactElement {
    const entry = entries[index];
    const isCurrent = index === pageIndex;
    return (
      <Touchable
        aria-label={entry ? `Show ${entry.scarf.designName}` : 'Show the locked count'}
        aria-selected={isCurrent}
        style={styles.item}
        onPress={() => onSelectPage(index)}
      >
        <View style={isCurrent ? styles.currentFrame : styles.frame}>
          {entry ? (
            <ScarfImage photo={getCoverPhoto(entry)} style={layoutStyles.fill} />
          ) : (
            <View style={styles.lockedThumbnail}>
              <Icon name="lock-closed" size={16} color="primary" />
            </View>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pageIndexes}
      renderItem={renderThumbnail}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      initialScrollIndex={Math.min(initialIndex, pageCount - 1)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, { marginBottom }]}
      // With this padding, scrolling to an item's offset centres it.
      contentContainerStyle={{ paddingHorizontal: (width - ITEM_WIDTH) / 2 }}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexGrow: 0, marginTop: SPACING.xs },
  item: { width: ITEM_WIDTH, height: SIZES.button, alignItems: 'center', justifyContent: 'center' },
  frame: { width: SIZES.chip, height: SIZES.chip, opacity: 0.55 },
  currentFrame: {
    width: ITEM_WIDTH,
    height: ITEM_WIDTH,
    padding: 2,
    borderWidth: 1.5,
    borderRadius: RADII.photo + 3,
    borderColor: colors.primary,
  },
  lockedThumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    backgroundColor: colors.muted,
  },
}));
