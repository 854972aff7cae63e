import type { StatusRow } from '@silkfold/core/collection/statisticsBreakdowns';
import type { ReactElement } from 'react';

import styles from './StackedStatusBar.module.css';

export function StackedStatusBar({
  rows,
}: {
  rows: readonly Pick<StatusRow, 'status' | 'count'>[];
}): ReactElement {
  return (
    <div className={styles.bar}>
      {rows.map(({ status, count }) => (
        <div
          key={status}
          hidden={count === 0}
          style={{ flexGrow: count, background: `var(--color-${status})` }}
        />
      ))}
    </div>
  );
}
