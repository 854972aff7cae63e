import { formatTimestampDate } from '@silkfold/core/scarf/dates';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/AppContext';
import { useAccountStore, useEntitlementStore } from '../../hooks/useStores';

export function EntitlementSummary({ onContinue }: { onContinue: () => void }): ReactNode {
  const { locale } = useServices().region;
  const { activeEntitlement, isOnAccount, claimRefusal } = useEntitlementStore((state) => state);
  const isSignedIn = useAccountStore((state) => state.session !== null);
  const validUntil = activeEntitlement?.validUntil;

  function describeScope(): string {
    if (isOnAccount) return 'It applies on every device you sign in to, and on the website.';
    if (!isSignedIn) return 'Sign in to use it on your other devices and the website.';
    return claimRefusal
      ? 'It applies on this device only. Account says why.'
      : 'It will reach your other devices after the next sync.';
  }

  return (
    <>
      <Notice
        tone="success"
        title={
          validUntil
            ? `You have Premium until ${formatTimestampDate(validUntil, locale)}`
            : 'You have Premium'
        }
        message={describeScope()}
      />
      <Button label="Continue" onPress={onContinue} />
    </>
  );
}
