import type { ReactNode } from 'react';

import { AddButton } from './AddButton';
import { EmptyCollection } from './EmptyCollection';
import { FilterChipRow } from './filter/FilterChipRow';
import { ScarfList } from './ScarfList';
import { SearchRow } from './SearchRow';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { SortRow } from './SortRow';
import { useCollectionNotices } from './useCollectionNotices';
import { useCollectionView } from './useCollectionView';
import { useSelection } from './useSelection';
import { TabHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { SyncPill } from '../../components/SyncPill';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useQueryStore } from '../../hooks/useStores';

export function CollectionScreen(): ReactNode {
  const isEmpty = useQueryStore((state) => state.sortedEntries.length === 0);
  const [view, setView] = useCollectionView();
  const selection = useSelection();
  const notices = useCollectionNotices();
  const { refreshControl, signInPrompt } = usePullToSync();
  const isSelecting = selection.selectedIds !== null;

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TabHeader title="Collection" accessory={<SyncPill />} isFullWidth />
      )}
      {isEmpty ? (
        <ScreenContent refreshControl={refreshControl}>
          {notices}
          <EmptyCollection />
        </ScreenContent>
      ) : (
        <>
          <SearchRow view={view} onChangeView={setView} />
          <FilterChipRow />
          <SortRow />
          <ScarfList
            view={view}
            selection={selection}
            notices={notices}
            refreshControl={refreshControl}
          />
          {isSelecting ? <SelectionActions selection={selection} /> : <AddButton />}
        </>
      )}
      {signInPrompt}
    </Screen>
  );
}
