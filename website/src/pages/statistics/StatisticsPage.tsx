import { computeStatistics } from '@silkfold/core/collection/statistics';
import {
  EMPTY_STATISTICS_TEXT,
  STATISTICS_TEASER_TEXT,
} from '@silkfold/core/collection/statisticsText';
import { statsChartOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { AcquisitionsCard } from './AcquisitionsCard';
import { BreakdownCard } from './BreakdownCard';
import styles from './StatisticsPage.module.css';
import { StatusCard } from './StatusCard';
import { TeaserIllustration } from './TeaserIllustration';
import { TotalCards } from './TotalCards';
import { NoScarvesState } from '../../components/NoScarvesState';
import { Page } from '../../components/Page';
import { PremiumGate } from '../../components/PremiumGate';
import { useQueryStore } from '../../hooks/useStores';

export function StatisticsPage(): ReactElement {
  return (
    <Page title="Statistics">
      <PremiumGate {...STATISTICS_TEASER_TEXT} illustration={<TeaserIllustration />}>
        <Dashboard />
      </PremiumGate>
    </Page>
  );
}

function Dashboard(): ReactElement {
  const statistics = useQueryStore((state) => computeStatistics(state.sortedEntries));
  if (statistics.scarfCount === 0)
    return <NoScarvesState icon={statsChartOutline} {...EMPTY_STATISTICS_TEXT} />;
  return (
    <>
      <TotalCards statistics={statistics} />
      <AcquisitionsCard statistics={statistics} />
      <div className={styles.breakdowns}>
        <StatusCard rows={statistics.statuses} />
        <BreakdownCard name="seasons" breakdown={statistics.seasons} />
        <BreakdownCard name="designers" breakdown={statistics.designers} />
        <BreakdownCard name="decades" breakdown={statistics.decades} />
      </div>
    </>
  );
}
