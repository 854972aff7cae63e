import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { EMPTY_LOOKBOOK_TITLE } from '@silkfold/core/content/collection';
import { selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import { bookOutline, close } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';

import styles from './LookbookPage.module.css';
import { LookbookSlide } from './LookbookSlide';
import { ButtonLink, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { DocumentTitle } from '../../components/Page';
import { UnavailableScarf } from '../../components/UnavailableScarf';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useQueryStore } from '../../hooks/useStores';

export function LookbookPage(): ReactElement {
  const { scarfId } = useParams();
  const navigate = useNavigate();
  const appendQuery = useQueryPath();
  const locationState = useLocation().state as { isFromDetail?: boolean } | null;
  const entry = useQueryStore((state) =>
    scarfId === undefined ? state.visibleEntries[0] : selectUnlockedEntry(state, scarfId),
  );

  function closeLookbook(): void {
    const pathname = entry && locationState?.isFromDetail ? `/scarves/${entry.id}` : '/';
    void navigate(appendQuery(pathname), { state: { closedScarfId: entry?.id } });
  }

  useShortcuts({ Escape: closeLookbook });

  return (
    <main data-theme="dark" className={styles.page}>
      <IconButton
        icon={close}
        label="Close lookbook"
        className={styles.closeButton}
        onClick={closeLookbook}
      />
      {entry ? (
        <LookbookSlide entry={entry} />
      ) : (
        <div className={styles.message}>
          {scarfId === undefined ? <EmptyLookbook /> : <UnavailableScarf scarfId={scarfId} />}
        </div>
      )}
    </main>
  );
}

function EmptyLookbook(): ReactElement {
  return (
    <FirstSyncGate>
      <DocumentTitle title="Lookbook" />
      <EmptyState
        icon={bookOutline}
        titleTag="h1"
        title={EMPTY_LOOKBOOK_TITLE}
        message="The lookbook shows the scarves that match your search and filters, one at a time."
      >
        <ButtonLink to="/">{ACTION_LABELS.goToCollection}</ButtonLink>
      </EmptyState>
    </FirstSyncGate>
  );
}
