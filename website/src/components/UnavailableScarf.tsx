import { findUnlockingSortOrder } from '@silkfold/core/collection/findUnlockingSortOrder';
import { isDeletedEntry } from '@silkfold/core/collection/recentlyDeleted';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import {
  DELETED_SCARF_TEXT,
  formatSortButtonLabel,
  UNKNOWN_SCARF_TEXT,
} from '@silkfold/core/content/collection';
import { LOCKED_SCARF_TEXT } from '@silkfold/core/content/premium';
import { selectIsScarfLocked } from '@silkfold/core/store/queryStore';
import { lockClosedOutline, searchOutline, trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';

import { Button, ButtonLink } from './Button';
import { EmptyState } from './EmptyState';
import { FirstSyncGate } from './FirstSyncGate';
import { DocumentTitle } from './Page';
import { Pill } from './Pill';
import { showSaveErrorToast } from './toastStore';
import { useQueryPath } from '../hooks/useQueryPath';
import { useCollectionStore, useQueryStore } from '../hooks/useStores';
import { createQueryParams } from '../navigation/queryParams';

/** The page for a scarf that cannot be shown: it is locked, deleted, still syncing or unknown. */
export function UnavailableScarf({ scarfId }: { scarfId: string }): ReactElement {
  const isLocked = useQueryStore((state) => selectIsScarfLocked(state, scarfId));
  const isDeleted = useCollectionStore((state) =>
    isDeletedEntry(state.entries.get(scarfId) ?? null),
  );
  if (isDeleted) return <DeletedScarf scarfId={scarfId} />;
  if (isLocked) return <LockedScarf scarfId={scarfId} />;
  return (
    <FirstSyncGate>
      <EmptyState icon={searchOutline} titleTag="h1" {...UNKNOWN_SCARF_TEXT}>
        <DocumentTitle title="Scarf not found" />
        <ButtonLink to="/">{ACTION_LABELS.goToCollection}</ButtonLink>
      </EmptyState>
    </FirstSyncGate>
  );
}

function LockedScarf({ scarfId }: { scarfId: string }): ReactElement {
  const locationState = useLocation().state as { isSaved?: boolean } | null;
  const sortOrder = useQueryStore((state) => findUnlockingSortOrder(scarfId, state.sortedEntries));
  return (
    <EmptyState
      icon={lockClosedOutline}
      illustration={locationState?.isSaved && <Pill tone="synced" text="Saved" />}
      titleTag="h1"
      {...LOCKED_SCARF_TEXT}
    >
      <DocumentTitle title="Locked scarf" />
      <ButtonLink to="/premium">{ACTION_LABELS.viewPremium}</ButtonLink>
      {sortOrder && (
        <ButtonLink variant="secondary" to={`?${createQueryParams({ sortOrder })}`}>
          {formatSortButtonLabel(sortOrder)}
        </ButtonLink>
      )}
    </EmptyState>
  );
}

function DeletedScarf({ scarfId }: { scarfId: string }): ReactElement {
  const restoreScarves = useCollectionStore((state) => state.restoreScarves);
  const appendQuery = useQueryPath();
  return (
    <EmptyState icon={trashOutline} titleTag="h1" {...DELETED_SCARF_TEXT}>
      <DocumentTitle title="Deleted scarf" />
      <Button onClick={() => restoreScarves([scarfId]).catch(showSaveErrorToast)}>Restore</Button>
      <ButtonLink variant="secondary" to={appendQuery('/')}>
        {ACTION_LABELS.goToCollection}
      </ButtonLink>
    </EmptyState>
  );
}
