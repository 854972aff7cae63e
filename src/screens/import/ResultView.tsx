import type { ImportState, ResultStep } from '@silkfold/core/import/importState';
import { getResultText, listResultActions } from '@silkfold/core/import/resultText';
import { useEffect, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { ImportFooter } from './ImportFooter';
import { StatusView, ViewCollectionButton } from './StatusView';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useServices } from '../../context/AppContext';

const ICON_BY_OUTCOME: Partial<Record<ResultStep['outcome'], IconName>> = {
  cancelled: 'pause-outline',
  failed: 'alert-circle-outline',
  undone: 'arrow-undo-outline',
  'undo-failed': 'alert-circle-outline',
};

interface ResultViewProps {
  store: StoreApi<ImportState>;
  step: ResultStep;
}

export function ResultView({ store, step }: ResultViewProps): ReactNode {
  const { playHaptic } = useServices();
  const isCompleted = step.outcome === 'completed';

  useEffect(() => {
    if (isCompleted) playHaptic('success');
  }, [isCompleted, playHaptic]);

  const footer = (
    <ImportFooter store={store}>
      {isCompleted && <ViewCollectionButton />}
      {listResultActions(step).map(({ action, ...button }) => (
        <Button key={action} {...button} onPress={store.getState()[action]} />
      ))}
    </ImportFooter>
  );
  return (
    <StatusView icon={ICON_BY_OUTCOME[step.outcome]} {...getResultText(step)} footer={footer} />
  );
}
