import { EMPTY_LOOKBOOK_TITLE } from '@silkfold/core/content/collection';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ReactNode } from 'react';

import { BlurredBackdrop } from './BlurredBackdrop';
import { Filmstrip } from './Filmstrip';
import { LockedPage } from './LockedPage';
import { LookbookHeader } from './LookbookHeader';
import { Pager } from './Pager';
import { ScarfPage } from './ScarfPage';
import { useLookbookResult } from './useLookbookResult';
import { usePaging } from './usePaging';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function LookbookScreen({ navigation, route }: RootScreenProps<'Lookbook'>): ReactNode {
  const result = useLookbookResult(route.params?.scarfId);
  const paging = usePaging(result, route.params?.scarfId);
  const { visibleEntries: entries, lockedCount } = result;
  const currentEntry = entries[paging.pageIndex];

  function renderPage(index: number): ReactNode {
    const entry = entries[index];
    return entry ? (
      <ScarfPage key={entry.id} entry={entry} />
    ) : (
      <LockedPage lockedCount={lockedCount} />
    );
  }

  return (
    <Screen>
      <BlurredBackdrop photo={currentEntry ? getCoverPhoto(currentEntry) : null} />
      <LookbookHeader {...paging} scarfId={currentEntry?.id} scarfCount={entries.length} />
      {paging.pageCount > 0 ? (
        <>
          <Pager {...paging} renderPage={renderPage} />
          <Filmstrip {...paging} entries={entries} />
        </>
      ) : (
        <ScreenContent>
          <EmptyState
            icon="book-outline"
            title={EMPTY_LOOKBOOK_TITLE}
            message="No scarf matches your search and filters."
          >
            <Button label="Back to the collection" onPress={() => navigation.popTo('Tabs')} />
          </EmptyState>
        </ScreenContent>
      )}
    </Screen>
  );
}
