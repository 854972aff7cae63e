import { TEASER_CHART } from '@silkfold/core/collection/statisticsChart';
import type { ReactElement } from 'react';

import { StackedStatusBar } from './StackedStatusBar';
import styles from './TeaserIllustration.module.css';
import { Card } from '../../components/Card';
import { ScarfFan } from '../../components/ScarfFan';

export function TeaserIllustration(): ReactElement {
  return (
    <>
      <ScarfFan variant="premium" />
      <Card className={styles.card}>
        <div className={styles.plot}>
          {TEASER_CHART.columnRatios.map((ratio) => (
            <div key={ratio} style={{ height: `${100 * ratio}%` }} />
          ))}
        </div>
        <StackedStatusBar rows={TEASER_CHART.statuses} />
      </Card>
    </>
  );
}
