import { useNavigation } from '@react-navigation/native';
import { formatLockedCount } from '@silkfold/core/collection/freeLimit';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenContent } from '../../components/Screen';

export function LockedPage({ lockedCount }: { lockedCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenContent>
      <EmptyState
        icon="lock-closed-outline"
        title={formatLockedCount(lockedCount).replace('— ', '—\n')}
        message="Everything is saved. The free version shows your first ten; Premium opens every page."
      >
        <Button label={ACTION_LABELS.viewPremium} onPress={() => navigation.navigate('Premium')} />
      </EmptyState>
    </ScreenContent>
  );
}
