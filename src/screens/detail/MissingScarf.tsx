import { useNavigation } from '@react-navigation/native';
import { isDeletedEntry } from '@silkfold/core/collection/recentlyDeleted';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { DELETED_SCARF_TEXT, UNKNOWN_SCARF_TEXT } from '@silkfold/core/content/collection';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScarfActions } from '../../hooks/useScarfActions';
import { useCollectionStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

/** For a scarf that was deleted or purged while its Detail was in the navigation stack. */
export function MissingScarf({ scarfId }: { scarfId: string }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'ScarfDetail'>['navigation']>();
  const { restoreScarves } = useScarfActions();
  const isRestorable = useCollectionStore((state) =>
    isDeletedEntry(state.entries.get(scarfId) ?? null),
  );
  const text = isRestorable ? DELETED_SCARF_TEXT : UNKNOWN_SCARF_TEXT;
  useAnnouncement(text.title);

  async function restoreScarf(): Promise<void> {
    if (await restoreScarves([scarfId])) navigation.setParams({ completedAction: 'restored' });
  }

  return (
    <Screen>
      <StackHeader />
      <ScreenContent>
        <EmptyState icon={isRestorable ? 'trash-outline' : 'search-outline'} {...text}>
          {isRestorable && <Button label="Restore" onPress={() => void restoreScarf()} />}
          <Button
            label={ACTION_LABELS.goToCollection}
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Collection' })}
          />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
