import { alertCircleOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DocumentTitle } from '../../components/Page';

const TEXT_BY_REASON = {
  'not-configured': {
    title: 'This website isn’t set up yet',
    message: 'It has not been connected to a Silkfold server. The app on your phone still works.',
  },
  'storage-unavailable': {
    title: 'Silkfold can’t use this browser’s storage',
    message:
      'Your collection is safe in your account. Allow this site to store data, or try another browser.',
  },
  'insecure-context': {
    title: 'Silkfold needs a secure connection',
    message: 'Open this website at an address that begins with https://.',
  },
  unexpected: {
    title: 'This page didn’t open',
    message: 'Your collection is safe. Check your connection, then reload.',
  },
};

export type ErrorReason = keyof typeof TEXT_BY_REASON;

export function ErrorPage({ reason }: { reason: ErrorReason }): ReactElement {
  const { title, message } = TEXT_BY_REASON[reason];
  return (
    <EmptyState icon={alertCircleOutline} titleTag="h1" title={title} message={message}>
      <DocumentTitle title={title} />
      {reason !== 'insecure-context' && (
        <Button onClick={() => window.location.reload()}>Reload</Button>
      )}
    </EmptyState>
  );
}
