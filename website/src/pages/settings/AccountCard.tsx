import { getAccountFields } from '@silkfold/core/account/accountFields';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SYNC_FAILURE_TEXT } from '@silkfold/core/sync/syncText';
import { syncOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';

import styles from './SettingsPage.module.css';
import { AccountSummary } from '../../components/AccountSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { Notice } from '../../components/Notice';
import { SignOutDialog } from '../../components/SignOutDialog';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useQueryStore, useServices, useSyncStore } from '../../hooks/useStores';

export function AccountCard(): ReactElement {
  const { locale } = useServices().region;
  const time = useCurrentTime(60_000);
  const sync = useSyncStore((state) => state);
  const entries = useQueryStore((state) => state.sortedEntries);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Card title="Account">
      <AccountSummary avatarSize={48} />
      <FactList fields={getAccountFields(sync, entries, { time, locale })} />
      {sync.failure && <Notice tone="warning">{SYNC_FAILURE_TEXT[sync.failure]}</Notice>}
      <div className={styles.actions}>
        <Button
          icon={syncOutline}
          isBusy={sync.isSyncingRecords}
          onClick={() => void sync.syncNow()}
        >
          {ACTION_LABELS.syncNow}
        </Button>
        <Button variant="secondary" onClick={() => setIsConfirmingSignOut(true)}>
          {ACTION_LABELS.signOut}
        </Button>
      </div>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </Card>
  );
}
