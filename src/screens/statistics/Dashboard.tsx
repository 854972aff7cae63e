import { useNavigation } from '@react-navigation/native';
import type { BreakdownRow } from '@silkfold/core/collection/statisticsBreakdowns';
import { EMPTY_STATISTICS_TEXT } from '@silkfold/core/collection/statisticsText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AcquisitionsCard } from './AcquisitionsCard';
import { BreakdownCard } from './BreakdownCard';
import { StatusCard } from './StatusCard';
import { TotalCards } from './TotalCards';
import { useStatistics } from './useStatistics';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenContent } from '../../components/Screen';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useQueryStore } from '../../hooks/useStores';
import { layoutStyles, MAX_CONTENT_WIDTH } from '../../theme/layout';

export function Dashboard(): ReactNode {
  const navigation = useNavigation();
  const hasTwoColumns = useScaledWindowSize().width > MAX_CONTENT_WIDTH;
  const statistics = useStatistics();
  const { statuses, designers, seasons, decades } = statistics;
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
  const columnStyle = hasTwoColumns && layoutStyles.fill;
  return (
    <ScreenContent contentContainerStyle={styles.content}>
      <TotalCards statistics={statistics} />
      <AcquisitionsCard statistics={statistics} />
      <View style={[styles.cards, hasTwoColumns && styles.columns]}>
        <View style={[styles.cards, columnStyle]}>
          <StatusCard rows={statuses} onSelect={openCollection} />
          <BreakdownCard name="designers" breakdown={designers} onSelect={openCollection} />
        </View>
        <View style={[styles.cards, columnStyle]}>
          <BreakdownCard name="seasons" breakdown={seasons} onSelect={openCollection} />
          <BreakdownCard name="decades" breakdown={decades} onSelect={openCollection} />
        </View>
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  cards: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
});
