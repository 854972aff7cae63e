import { FlashList } from '@shopify/flash-list';
import {
  formatRemainingRetention,
  type DeletedEntry,
} from '@silkfold/core/collection/recentlyDeleted';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import {
  getRestoredMessage,
  NOTHING_DELETED_TEXT,
  RECENTLY_DELETED_TITLE,
  RETENTION_MESSAGE,
} from '@silkfold/core/content/collection';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScarfRow } from '../../components/ScarfRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFontScale } from '../../hooks/useFontScale';
import { useScarfActions } from '../../hooks/useScarfActions';
import { useCollectionStore, useToastStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layout';

// Lets the last row scroll clear of the toast.
const TOAST_INSET = SIZES.button + SPACING.xxl;
// Multiplied by the font scale, which moves Restore all below large text.
const MIN_MESSAGE_WIDTH = 140;

export function RecentlyDeletedScreen({
  navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactNode {
  const { restoreScarves } = useScarfActions();
  const deletedEntries = useCollectionStore((state) => state.deletedEntries);
  const showToast = useToastStore((state) => state.showToast);

  function viewScarves(ids: readonly string[]): void {
    const [scarfId] = ids;
    if (scarfId && ids.length === 1) {
      navigation.navigate('ScarfDetail', { scarfId, completedAction: 'restored' });
    } else {
      navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true });
    }
  }

  async function restoreEntries(entries: readonly DeletedEntry[]): Promise<void> {
    const ids = entries.map((entry) => entry.id);
    if (!(await restoreScarves(ids))) return;
    showToast({
      message: getRestoredMessage(entries),
      action: { label: 'View', onPress: () => viewScarves(ids) },
    });
  }

  return (
    <Screen>
      <StackHeader title={RECENTLY_DELETED_TITLE} />
      {deletedEntries.length > 0 ? (
        <DeletedList
          entries={deletedEntries}
          onRestore={(entries) => void restoreEntries(entries)}
        />
      ) : (
        <ScreenContent>
          <EmptyState icon="trash-outline" {...NOTHING_DELETED_TEXT} />
        </ScreenContent>
      )}
    </Screen>
  );
}

interface DeletedListProps {
  entries: readonly DeletedEntry[];
  onRestore: (entries: readonly DeletedEntry[]) => void;
}

function DeletedList({ entries, onRestore }: DeletedListProps): ReactNode {
  const { getTime } = useServices();
  const paddingBottom = useBottomInset() + TOAST_INSET;
  const minWidth = MIN_MESSAGE_WIDTH * useFontScale();
  const header = (
    <View style={styles.header}>
      <Text variant="small" color="textSecondary" style={[layoutStyles.fill, { minWidth }]}>
        {RETENTION_MESSAGE}
      </Text>
      {entries.length > 1 && (
        <Button
          label={ACTION_LABELS.restoreAllScarves}
          variant="text"
          isCompact
          onPress={() => onRestore(entries)}
        />
      )}
    </View>
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[layoutStyles.column, { paddingBottom }]}
      ListHeaderComponent={header}
      renderItem={({ item: entry }) => (
        <ScarfRow
          entry={entry}
          details={[formatRemainingRetention(entry.scarf.deletedAt, getTime())]}
          accessory={
            <Chip
              label="Restore"
              aria-label={`Restore ${entry.scarf.designName}`}
              color="primary"
              onPress={() => onRestore([entry])}
            />
          }
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  row: { marginBottom: SPACING.sm },
});
