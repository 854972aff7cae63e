import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { getSyncStatus } from '@silkfold/core/sync/syncStatus';
import { SYNC_FAILURE_TEXT } from '@silkfold/core/sync/syncText';
import type { ReactElement } from 'react';

import { Pill } from '../components/Pill';
import { showToast } from '../components/toastStore';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAccountStore, useServices, useStores, useSyncStore } from '../hooks/useStores';

export function SyncPill({ className }: { className?: string }): ReactElement {
  const stores = useStores();
  const { locale } = useServices().region;
  const time = useCurrentTime(60_000);
  const account = useAccountStore((state) => state);
  const sync = useSyncStore((state) => state);
  const status = getSyncStatus(account, sync, { time, locale });

  async function syncAndReport(): Promise<void> {
    await sync.syncNow();
    const { failure } = stores.sync.getState();
    if (failure !== null) showToast({ tone: 'error', message: SYNC_FAILURE_TEXT[failure] });
  }

  return (
    <button
      type="button"
      title={ACTION_LABELS.syncNow}
      // Routine syncs run on every focus, so only a problem is announced.
      aria-live={sync.failure === null ? 'off' : 'polite'}
      data-tone={status.tone}
      className={className}
      onClick={() => void syncAndReport()}
    >
      <Pill {...status} />
    </button>
  );
}
