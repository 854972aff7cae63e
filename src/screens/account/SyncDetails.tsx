import { getAccountFields } from '@silkfold/core/account/accountFields';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SYNC_FAILURE_TEXT } from '@silkfold/core/sync/syncText';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { SyncProgressBar } from './SyncProgressBar';
import { Button } from '../../components/Button';
import { FactGrid } from '../../components/FactGrid';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/AppContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useQueryStore, useSyncStore } from '../../hooks/useStores';

export function SyncDetails(): ReactNode {
  const { locale } = useServices().region;
  const time = useCurrentTime();
  const entries = useQueryStore((state) => state.sortedEntries);
  // `progress` changes with every photo, so only SyncProgressBar subscribes to it.
  const sync = useSyncStore(useShallow(({ progress, ...state }) => state));
  return (
    <>
      <FactGrid fields={getAccountFields(sync, entries, { time, locale })} />
      {sync.failure && (
        <Notice
          tone="warning"
          icon={sync.failure === 'offline' ? 'cloud-offline-outline' : undefined}
          message={SYNC_FAILURE_TEXT[sync.failure]}
        />
      )}
      <Button
        label={ACTION_LABELS.syncNow}
        icon="sync-outline"
        isBusy={sync.isSyncingRecords}
        onPress={() => void sync.retryPhotos()}
      />
      <SyncProgressBar />
    </>
  );
}
