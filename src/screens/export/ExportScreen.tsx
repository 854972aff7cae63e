import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { EMPTY_EXPORT_TEXT, LOCKED_EXPORT_TEXT } from '@silkfold/core/export/exportFormats';
import type { ReactNode } from 'react';

import { ExportForm } from './ExportForm';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { useEntitlementStore, useQueryStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactNode {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const entries = useQueryStore((state) => state.sortedEntries);
  return (
    <Screen>
      <StackHeader title="Export" />
      {isPremium && entries.length > 0 && <ExportForm entries={entries} />}
      {isPremium && entries.length === 0 && (
        <ScreenContent>
          <EmptyState icon="document-text-outline" {...EMPTY_EXPORT_TEXT}>
            <Button
              label={ACTION_LABELS.addScarf}
              icon="add"
              onPress={() => navigation.navigate('ScarfEditor')}
            />
          </EmptyState>
        </ScreenContent>
      )}
      {!isPremium && (
        <ScreenContent>
          <EmptyState icon="lock-closed-outline" {...LOCKED_EXPORT_TEXT}>
            <Button
              label={ACTION_LABELS.viewPremium}
              onPress={() => navigation.navigate('Premium')}
            />
          </EmptyState>
        </ScreenContent>
      )}
    </Screen>
  );
}
