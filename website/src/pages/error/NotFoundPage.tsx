import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { compassOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DocumentTitle } from '../../components/Page';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState
      icon={compassOutline}
      titleTag="h1"
      title="We can’t find that page"
      message="The address may be mistyped or out of date."
    >
      <DocumentTitle title="Page not found" />
      <ButtonLink to="/">{ACTION_LABELS.goToCollection}</ButtonLink>
    </EmptyState>
  );
}
