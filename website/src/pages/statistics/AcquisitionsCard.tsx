import type { CollectionStatistics, YearCount } from '@silkfold/core/collection/statistics';
import { getCountAxis, getTickStep } from '@silkfold/core/collection/statisticsChart';
import {
  ACQUISITIONS_TITLE,
  describeAcquisitions,
  describeCount,
  formatChartCaption,
} from '@silkfold/core/collection/statisticsText';
import { formatNumber } from '@silkfold/core/content/counts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import styles from './AcquisitionsCard.module.css';
import { Card } from '../../components/Card';

// The number of year labels that fit on the narrowest screen. Wide columns are all labelled.
const MAX_YEAR_TICK_COUNT = 6;

export function AcquisitionsCard({
  statistics,
}: {
  statistics: CollectionStatistics;
}): ReactElement {
  const caption = formatChartCaption(statistics);
  return (
    <Card title={ACQUISITIONS_TITLE}>
      {statistics.acquisitions.length > 0 && <Chart acquisitions={statistics.acquisitions} />}
      {caption && <p className={styles.caption}>{caption}</p>}
    </Card>
  );
}

function Chart({ acquisitions }: { acquisitions: readonly YearCount[] }): ReactElement {
  const { maxValue, ticks } = getCountAxis(acquisitions);
  const yearStep = getTickStep(acquisitions.length, MAX_YEAR_TICK_COUNT);
  return (
    <div role="img" aria-label={describeAcquisitions(acquisitions)} className={styles.chart}>
      <div className={styles.axis}>
        {ticks.map((tick) => (
          <span key={tick}>{formatNumber(tick)}</span>
        ))}
      </div>
      <div className={styles.plot} style={{ backgroundSize: `100% ${100 / (ticks.length - 1)}%` }}>
        {acquisitions.map(({ year, count }) => (
          <div key={year} title={describeCount({ label: year, count })} className={styles.year}>
            <div className={styles.column} style={{ height: `${(100 * count) / maxValue}%` }}>
              <span className={styles.count}>{formatNumber(count)}</span>
            </div>
            <span className={clsx(styles.yearLabel, year % yearStep !== 0 && styles.optional)}>
              {year}
            </span>
          </div>
        ))}
      </div>
    </div>
  );
}
