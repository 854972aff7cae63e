import { SYNC_FAILURE_TEXT } from '@silkfold/core/sync/syncText';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { useSyncStore } from '../hooks/useStores';

/** Renders `children` only after the first sync, before which a scarf may merely not have been pulled. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { lastSyncAt, failure, isSyncingRecords, syncNow } = useSyncStore((state) => state);
  if (lastSyncAt !== null) return children;
  if (failure === null) return <LoadingState message="Fetching your collection…" />;
  return (
    <EmptyState
      icon={cloudOfflineOutline}
      titleTag="h1"
      title="We couldn’t fetch your collection"
      message={
        failure === 'storage-failed' || failure === 'update-required'
          ? SYNC_FAILURE_TEXT[failure]
          : 'It is safe in your account. Check your connection and try again.'
      }
    >
      <Button isBusy={isSyncingRecords} onClick={() => void syncNow()}>
        Retry
      </Button>
    </EmptyState>
  );
}
