import { formatLockedCount } from '@silkfold/core/collection/freeLimit';
import { getLockedBannerMessage } from '@silkfold/core/content/collection';
import { chevronForward, lockClosed } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import styles from './LockedBanner.module.css';
import { Icon } from '../../components/Icon';

export function LockedBanner({ lockedCount }: { lockedCount: number }): ReactElement {
  return (
    <Link to="/premium" className={styles.banner}>
      <span className={styles.iconCircle}>
        <Icon icon={lockClosed} />
      </span>
      <span className={styles.text}>
        <span className={styles.title}>{formatLockedCount(lockedCount)}</span>{' '}
        {getLockedBannerMessage(lockedCount)}
      </span>
      <Icon icon={chevronForward} />
    </Link>
  );
}
