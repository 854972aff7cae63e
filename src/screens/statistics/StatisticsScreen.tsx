import type { ReactNode } from 'react';

import { Dashboard } from './Dashboard';
import { Teaser } from './Teaser';
import { Chip } from '../../components/Chip';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useEntitlementStore } from '../../hooks/useStores';

export function StatisticsScreen(): ReactNode {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const openExport = useOpenExport();
  return (
    <Screen>
      <TabHeader
        title="Statistics"
        isFullWidth
        accessory={<Chip label="Export" icon="share-outline" onPress={openExport} />}
      />
      {isPremium ? <Dashboard /> : <Teaser />}
    </Screen>
  );
}
