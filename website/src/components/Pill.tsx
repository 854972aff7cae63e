import type { SyncStatus } from '@silkfold/core/sync/syncStatus';
import { clsx } from 'clsx';
import { alertCircle, checkmarkCircle, cloudOfflineOutline, desktopOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import styles from './Pill.module.css';
import { Spinner } from './Spinner';

const ICON_BY_TONE = {
  local: desktopOutline,
  synced: checkmarkCircle,
  offline: cloudOfflineOutline,
  attention: alertCircle,
};

export function Pill({ text, tone }: SyncStatus): ReactElement {
  return (
    <span className={clsx(styles.pill, styles[tone])}>
      {tone === 'syncing' ? (
        <Spinner size={14} />
      ) : (
        <Icon icon={ICON_BY_TONE[tone]} size={16} className={styles.icon} />
      )}
      <span className="truncate">{text}</span>
    </span>
  );
}
