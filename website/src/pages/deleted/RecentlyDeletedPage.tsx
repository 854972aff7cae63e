import {
  formatRemainingRetention,
  type DeletedEntry,
} from '@silkfold/core/collection/recentlyDeleted';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import {
  getRestoredMessage,
  NOTHING_DELETED_TEXT,
  RECENTLY_DELETED_TITLE,
  RETENTION_MESSAGE,
} from '@silkfold/core/content/collection';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import { trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import styles from './RecentlyDeletedPage.module.css';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackLink, Page } from '../../components/Page';
import { ScarfImage } from '../../components/ScarfImage';
import { showSaveErrorToast, showToast } from '../../components/toastStore';
import { VirtualGrid } from '../../components/VirtualGrid';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCollectionStore } from '../../hooks/useStores';

export function RecentlyDeletedPage(): ReactElement {
  const deletedEntries = useCollectionStore((state) => state.deletedEntries);
  const restoreScarves = useCollectionStore((state) => state.restoreScarves);
  const time = useCurrentTime(60_000);

  function restoreEntries(entries: readonly DeletedEntry[]): void {
    restoreScarves(entries.map((entry) => entry.id)).then(
      () => showToast({ message: getRestoredMessage(entries) }),
      showSaveErrorToast,
    );
  }

  const restoreAllButton = deletedEntries.length > 1 && (
    <Button variant="secondary" onClick={() => restoreEntries(deletedEntries)}>
      {ACTION_LABELS.restoreAllScarves}
    </Button>
  );
  return (
    <Page
      title={RECENTLY_DELETED_TITLE}
      description={RETENTION_MESSAGE}
      backLink={<BackLink to="/">Collection</BackLink>}
      actions={restoreAllButton}
      width="narrow"
    >
      {deletedEntries.length === 0 ? (
        <EmptyState icon={trashOutline} {...NOTHING_DELETED_TEXT} />
      ) : (
        <VirtualGrid
          items={deletedEntries}
          columnCount={1}
          role="list"
          label="Deleted scarves"
          className={styles.list}
          renderItem={(entry, index) => (
            <div key={entry.id} role="listitem" className={styles.row}>
              <ScarfImage scarfId={entry.id} photo={getCoverPhoto(entry)} />
              <div>
                <p className={styles.name}>{entry.scarf.designName}</p>
                <p className={styles.retention}>
                  {formatRemainingRetention(entry.scarf.deletedAt, time)}
                </p>
              </div>
              <Button
                variant="secondary"
                size="small"
                aria-label={`Restore ${entry.scarf.designName}`}
                data-item-index={index}
                onClick={() => restoreEntries([entry])}
              >
                Restore
              </Button>
            </div>
          )}
        />
      )}
    </Page>
  );
}
