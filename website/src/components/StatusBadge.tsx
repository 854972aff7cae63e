import type { ScarfStatus } from '@silkfold/core/scarf/fields';
import { STATUS_LABELS } from '@silkfold/core/scarf/labels';
import type { ReactElement } from 'react';

import styles from './StatusBadge.module.css';

export function StatusBadge({ status }: { status: ScarfStatus }): ReactElement {
  return (
    <span
      className={styles.badge}
      style={{ color: `var(--color-${status})`, background: `var(--color-${status}-fill)` }}
    >
      {STATUS_LABELS[status]}
    </span>
  );
}
