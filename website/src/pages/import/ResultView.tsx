import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ImportState, ResultStep } from '@silkfold/core/import/importState';
import { getResultText, listResultActions } from '@silkfold/core/import/resultText';
import { alertCircleOutline, arrowUndoOutline, pauseOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import { ImportActions } from './ImportActions';
import { Button, ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScarfFan } from '../../components/ScarfFan';

const ICON_BY_OUTCOME: Partial<Record<ResultStep['outcome'], string>> = {
  cancelled: pauseOutline,
  failed: alertCircleOutline,
  undone: arrowUndoOutline,
  'undo-failed': alertCircleOutline,
};

interface ResultViewProps {
  store: StoreApi<ImportState>;
  step: ResultStep;
}

export function ResultView({ store, step }: ResultViewProps): ReactElement {
  const isCompleted = step.outcome === 'completed';
  return (
    <div role="alert">
      <EmptyState
        icon={ICON_BY_OUTCOME[step.outcome]}
        illustration={isCompleted && <ScarfFan variant="welcome" />}
        {...getResultText(step)}
      >
        <ImportActions store={store}>
          {isCompleted && (
            <ButtonLink to="/" size="large">
              {ACTION_LABELS.viewCollection}
            </ButtonLink>
          )}
          {listResultActions(step).map(({ label, action, variant }) => (
            <Button key={action} variant={variant} size="large" onClick={store.getState()[action]}>
              {label}
            </Button>
          ))}
        </ImportActions>
      </EmptyState>
    </div>
  );
}
