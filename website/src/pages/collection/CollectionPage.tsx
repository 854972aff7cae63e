import { EMPTY_FILTERS } from '@silkfold/core/collection/filters';
import { listCollectionNotices } from '@silkfold/core/collection/notices';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { EMPTY_COLLECTION_TITLE, getNoResultsText } from '@silkfold/core/content/collection';
import { add, searchOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { ActiveFilters } from './ActiveFilters';
import styles from './CollectionPage.module.css';
import { FilterPanel } from './FilterPanel';
import { Gallery } from './Gallery';
import { LockedBanner } from './LockedBanner';
import { SelectionBar } from './SelectionBar';
import { Table } from './Table';
import { Toolbar } from './Toolbar';
import { useCollectionUrl } from './useCollectionUrl';
import { useSelection } from './useSelection';
import { Button, ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { Notice } from '../../components/Notice';
import { DocumentTitle } from '../../components/Page';
import { ScarfFan } from '../../components/ScarfFan';
import { useCollectionStore, useEntitlementStore, useQueryStore } from '../../hooks/useStores';

export function CollectionPage(): ReactElement {
  const isEmpty = useQueryStore((state) => state.sortedEntries.length === 0);
  return (
    <>
      <DocumentTitle title="Collection" />
      {isEmpty ? <EmptyCollection /> : <CollectionBrowser />}
    </>
  );
}

function CollectionBrowser(): ReactElement {
  const { view } = useCollectionUrl();
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  const lockedCount = useQueryStore((state) => state.lockedCount);
  const selection = useSelection(visibleEntries);
  const EntryList = view === 'table' ? Table : Gallery;

  return (
    <div className={styles.page}>
      <section aria-label="Filters" className={styles.sidebar}>
        <FilterPanel />
      </section>
      <div className={styles.results}>
        <Toolbar selection={selection} />
        <ActiveFilters />
        <CollectionNotices />
        {selection.isActive && <SelectionBar selection={selection} />}
        <div className={styles.entries}>
          {visibleEntries.length > 0 && (
            <EntryList entries={visibleEntries} selection={selection} />
          )}
          {visibleEntries.length === 0 && <NoResults lockedCount={lockedCount} />}
        </div>
        {lockedCount > 0 && <LockedBanner lockedCount={lockedCount} />}
      </div>
    </div>
  );
}

function CollectionNotices(): ReactElement[] {
  const unreadableCount = useCollectionStore((state) => state.unreadableIds.length);
  const hasPremiumEnded = useEntitlementStore((state) => state.hasEnded);
  const scarfCount = useQueryStore((state) => state.sortedEntries.length);
  const notices = listCollectionNotices({ scarfCount, unreadableCount, hasPremiumEnded });
  return notices.map(({ tone, title, message }) => (
    <Notice key={title} tone={tone} title={title}>
      {message}
    </Notice>
  ));
}

function NoResults({ lockedCount }: { lockedCount: number }): ReactElement {
  const { changeQuery } = useCollectionUrl();
  return (
    <EmptyState icon={searchOutline} {...getNoResultsText(lockedCount)}>
      <Button
        variant="secondary"
        onClick={() => changeQuery({ searchText: '', filters: EMPTY_FILTERS })}
      >
        {ACTION_LABELS.clearQuery}
      </Button>
    </EmptyState>
  );
}

function EmptyCollection(): ReactElement {
  return (
    <FirstSyncGate>
      <div className={styles.emptyNotices}>
        <CollectionNotices />
      </div>
      <EmptyState
        illustration={<ScarfFan variant="welcome" />}
        titleTag="h1"
        title={EMPTY_COLLECTION_TITLE}
        message="A name is enough to begin. If your scarves are already in the app, sign in there with the same email address and they will appear here."
      >
        <ButtonLink to="/scarves/new" icon={add}>
          {ACTION_LABELS.addScarf}
        </ButtonLink>
        <ButtonLink to="/import" variant="secondary">
          {ACTION_LABELS.importSpreadsheet}
        </ButtonLink>
      </EmptyState>
    </FirstSyncGate>
  );
}
