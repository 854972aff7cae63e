import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Nothing you have saved was changed. Try again, and if this keeps happening, restart your device."
        >
          <Button label="Retry" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
