import type { StatusRow } from '@silkfold/core/collection/statisticsBreakdowns';
import { formatNumber } from '@silkfold/core/content/counts';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { StackedStatusBar } from './StackedStatusBar';
import styles from './StatusCard.module.css';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { getCollectionPath } from '../../navigation/queryParams';

export function StatusCard({ rows }: { rows: readonly StatusRow[] }): ReactElement {
  return (
    <Card title="Status" className={styles.card}>
      <StackedStatusBar rows={rows} />
      <ul className={styles.legend}>
        {rows.map((row) => (
          <li key={row.status}>
            <StatusCount {...row} />
          </li>
        ))}
      </ul>
    </Card>
  );
}

function StatusCount({ status, count, filters }: StatusRow): ReactElement {
  const content = (
    <>
      <StatusBadge status={status} />
      <span className={styles.count}>{formatNumber(count)}</span>
    </>
  );
  if (count === 0) return <div className={styles.item}>{content}</div>;
  return (
    <Link to={getCollectionPath({ filters })} className={styles.item}>
      {content}
    </Link>
  );
}
