import {
  LEADING_ROW_COUNT,
  sumCounts,
  type Breakdown,
} from '@silkfold/core/collection/statisticsBreakdowns';
import { BREAKDOWN_TEXT, type BreakdownName } from '@silkfold/core/collection/statisticsText';
import { formatCount, formatNumber } from '@silkfold/core/content/counts';
import { NOT_RECORDED_LABEL } from '@silkfold/core/scarf/labels';
import { clsx } from 'clsx';
import { chevronDown, chevronUp } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';

import styles from './BreakdownCard.module.css';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getCollectionPath } from '../../navigation/queryParams';

export function BreakdownCard({
  name,
  breakdown,
}: {
  name: BreakdownName;
  breakdown: Breakdown;
}): ReactElement {
  const { rows, maxCount, notRecordedCount } = breakdown;
  const { title, noun, emptyHint } = BREAKDOWN_TEXT[name];
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, LEADING_ROW_COUNT);
  const otherRows = rows.slice(LEADING_ROW_COUNT);

  return (
    <Card title={title}>
      {rows.length === 0 && <p className={styles.hint}>{emptyHint}</p>}
      <div className={styles.rows}>
        {visibleRows.map(({ label, count, filters }) => (
          <Link key={label} to={getCollectionPath({ filters })} className={styles.row}>
            <span title={label} className="truncate">
              {label}
            </span>
            <span className={styles.track}>
              <span className={styles.bar} style={{ width: `${(100 * count) / maxCount}%` }} />
            </span>
            <strong>{formatNumber(count)}</strong>
          </Link>
        ))}
        {otherRows.length > 0 && (
          <button
            type="button"
            aria-expanded={isExpanded}
            className={clsx(styles.row, styles.summary)}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            <span>
              {isExpanded ? 'Show fewer' : formatCount(otherRows.length, `other ${noun}`)}
              <Icon icon={isExpanded ? chevronUp : chevronDown} size={14} />
            </span>
            {!isExpanded && <strong>{formatNumber(sumCounts(otherRows))}</strong>}
          </button>
        )}
        {notRecordedCount > 0 && (
          <p className={clsx(styles.row, styles.summary)}>
            <span>{NOT_RECORDED_LABEL}</span>
            <strong>{formatNumber(notRecordedCount)}</strong>
          </p>
        )}
      </div>
    </Card>
  );
}
