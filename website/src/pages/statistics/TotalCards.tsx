import type { CollectionStatistics } from '@silkfold/core/collection/statistics';
import {
  formatSpendFootnote,
  formatWantCount,
  SPEND_TITLE,
} from '@silkfold/core/collection/statisticsText';
import { formatNumber, formatScarfCount } from '@silkfold/core/content/counts';
import { formatPrice } from '@silkfold/core/scarf/money';
import type { ReactElement } from 'react';

import styles from './TotalCards.module.css';
import { Card } from '../../components/Card';
import { useServices } from '../../hooks/useStores';

export function TotalCards({ statistics }: { statistics: CollectionStatistics }): ReactElement {
  const { locale } = useServices().region;
  return (
    <div className={styles.row}>
      <Card className={styles.countCard}>
        <h2 className="overline">Scarves</h2>
        <p className={styles.scarfCount}>{formatNumber(statistics.scarfCount)}</p>
        <p className={styles.caption}>{formatWantCount(statistics.wantCount)}</p>
      </Card>
      <Card className={styles.spendCard}>
        <div className={styles.spendHeading}>
          <h2 className="overline">{SPEND_TITLE}</h2>
          <p className={styles.caption}>{formatSpendFootnote(statistics)}</p>
        </div>
        <ul className={styles.totals}>
          {statistics.spend.map(({ currency, totalMinor, scarfCount }) => (
            <li key={currency}>
              <p className={styles.total}>{formatPrice(totalMinor, currency, locale)}</p>
              <p className={styles.caption}>{formatScarfCount(scarfCount)}</p>
            </li>
          ))}
          {statistics.spend.length === 0 && <li className={styles.total}>—</li>}
        </ul>
      </Card>
    </div>
  );
}
