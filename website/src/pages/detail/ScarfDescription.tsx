import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatTimestampDate } from '@silkfold/core/scarf/dates';
import { getAcquisitionFields, getDesignFields } from '@silkfold/core/scarf/labels';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { getScarfSyncStatus } from '@silkfold/core/sync/syncStatus';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';

import styles from './ScarfDescription.module.css';
import { Button, ButtonLink } from '../../components/Button';
import { DeleteScarvesDialog } from '../../components/DeleteScarvesDialog';
import { FactList } from '../../components/FactList';
import { ScarfHeading } from '../../components/ScarfHeading';
import { StatusBadge } from '../../components/StatusBadge';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useServices, useSyncStore } from '../../hooks/useStores';

export function ScarfDescription({ entry }: { entry: ScarfEntry }): ReactElement {
  const { scarf } = entry;
  const { locale } = useServices().region;
  const retryPhotos = useSyncStore((state) => state.retryPhotos);
  const syncStatus = getScarfSyncStatus(entry, true);

  return (
    <div className={styles.description}>
      <StatusBadge status={scarf.status} />
      <div>
        <ScarfHeading designName={scarf.designName} className={styles.name} />
        {scarf.designer && <p className={styles.designer}>{scarf.designer}</p>}
      </div>
      {scarf.notes && (
        <p dir="auto" className={styles.story}>
          {scarf.notes}
        </p>
      )}
      <FactList fields={getDesignFields(scarf)} />
      <FactList fields={getAcquisitionFields(scarf, locale)} />
      <ScarfActions entry={entry} />
      <p className={styles.footnote}>
        Added {formatTimestampDate(scarf.createdAt, locale)} · {syncStatus.text}
        {syncStatus.tone === 'attention' && (
          <Button variant="text" size="small" onClick={() => void retryPhotos()}>
            Retry
          </Button>
        )}
      </p>
    </div>
  );
}

function ScarfActions({ entry }: { entry: ScarfEntry }): ReactElement {
  const navigate = useNavigate();
  const appendQuery = useQueryPath();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <div className={styles.actions}>
      <ButtonLink to={appendQuery(`/scarves/${entry.id}/edit`)}>Edit</ButtonLink>
      <ButtonLink
        variant="secondary"
        to={appendQuery(`/lookbook/${entry.id}`)}
        state={{ isFromDetail: true }}
      >
        {ACTION_LABELS.openLookbook}
      </ButtonLink>
      <Button
        variant="dangerText"
        className={styles.deleteButton}
        onClick={() => setIsConfirmingDelete(true)}
      >
        Delete
      </Button>
      {isConfirmingDelete && (
        <DeleteScarvesDialog
          entries={[entry]}
          onConfirm={() => void navigate(appendQuery('/'), { replace: true, flushSync: true })}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </div>
  );
}
