import { useNavigation } from '@react-navigation/native';
import type { BreakdownRow } from '@silkfold/core/collection/statisticsBreakdowns';
import { EMPTY_STATISTICS_TEXT } from '@silkfold/core/collection/statisticsText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ReactNode } from 'react';

import { AcquisitionsCard } from './AcquisitionsCard';
import { BreakdownCard } from './BreakdownCard';
import { StatusCard } from './StatusCard';
import { TotalCards } from './TotalCards';
import { useStatistics } from './useStatistics';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenContent } from '../../components/Screen';
import { useQueryStore } from '../../hooks/useStores';

export function Dashboard(): ReactNode {
  const navigation = useNavigation();
  const statistics = useStatistics();
  const updateQuery = useQueryStore((state) => state.updateQuery);

  function openCollection({ filters }: BreakdownRow): void {
    updateQuery({ searchText: '', filters });
    navigation.navigate('Tabs', { screen: 'Collection' });
  }

  if (statistics.scarfCount === 0) {
    return (
      <ScreenContent>
        <EmptyState icon="stats-chart-outline" {...EMPTY_STATISTICS_TEXT}>
          <Button
            label={ACTION_LABELS.addScarf}
            icon="add"
            onPress={() => navigation.navigate('ScarfEditor')}
          />
        </EmptyState>
      </ScreenContent>
    );
  }
  return (
    <ScreenContent>
      <TotalCards statistics={statistics} />
      <AcquisitionsCard statistics={statistics} />
      <StatusCard rows={statistics.statuses} onSelect={openCollection} />
      <BreakdownCard name="designers" breakdown={statistics.designers} onSelect={openCollection} />
      <BreakdownCard name="seasons" breakdown={statistics.seasons} onSelect={openCollection} />
      <BreakdownCard name="decades" breakdown={statistics.decades} onSelect={openCollection} />
    </ScreenContent>
  );
}
