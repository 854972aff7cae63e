import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import { useState, type ReactNode } from 'react';

import { BlurredBackdrop } from './BlurredBackdrop';
import { Filmstrip } from './Filmstrip';
import { LockedPage } from './LockedPage';
import { LookbookHeader } from './LookbookHeader';
import { Pager } from './Pager';
import { ScarfPage } from './ScarfPage';
import { useLookbookResult } from './useLookbookResult';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function LookbookScreen({ navigation, route }: RootScreenProps<'Lookbook'>): ReactNode {
  const { visibleEntries: entries, lockedCount } = useLookbookResult(route.params?.scarfId);
  const pageCount = entries.length + (lockedCount > 0 ? 1 : 0);

  // The id keeps the same scarf on screen when a sync reorders the set; the index applies once it is gone.
  const [selection, setSelection] = useState({ scarfId: route.params?.scarfId, index: 0 });
  const scarfIndex = entries.findIndex((entry) => entry.id === selection.scarfId);
  const pageIndex = scarfIndex >= 0 ? scarfIndex : Math.min(selection.index, pageCount - 1);
  const currentEntry = entries[pageIndex];

  function selectPage(index: number): void {
    if (index >= 0 && index < pageCount) setSelection({ scarfId: entries[index]?.id, index });
  }

  function renderPage(index: number): ReactNode {
    const entry = entries[index];
    return entry ? (
      <ScarfPage key={entry.id} entry={entry} />
    ) : (
      <LockedPage lockedCount={lockedCount} />
    );
  }

  const paging = { pageIndex, pageCount, onSelectPage: selectPage };
  return (
    <Screen>
      <BlurredBackdrop photo={currentEntry ? getCoverPhoto(currentEntry) : null} />
      <LookbookHeader {...paging} scarfId={currentEntry?.id} scarfCount={entries.length} />
      {pageCount > 0 ? (
        <>
          <Pager {...paging} renderPage={renderPage} />
          <Filmstrip {...paging} entries={entries} />
        </>
      ) : (
        <ScreenContent>
          <EmptyState
            icon="book-outline"
            title="Nothing to leaf through"
            message="No scarf matches your search and filters."
          >
            <Button label="Back to the collection" onPress={() => navigation.popTo('Tabs')} />
          </EmptyState>
        </ScreenContent>
      )}
    </Screen>
  );
}
