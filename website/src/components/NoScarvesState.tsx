import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { add } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { ButtonLink } from './Button';
import { EmptyState } from './EmptyState';
import { FirstSyncGate } from './FirstSyncGate';

/** The empty state of a page that needs at least one scarf. */
export function NoScarvesState(props: {
  icon: string;
  title: string;
  message: string;
}): ReactElement {
  return (
    <FirstSyncGate>
      <EmptyState {...props}>
        <ButtonLink to="/scarves/new" icon={add}>
          {ACTION_LABELS.addScarf}
        </ButtonLink>
      </EmptyState>
    </FirstSyncGate>
  );
}
