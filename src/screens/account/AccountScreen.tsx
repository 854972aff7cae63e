import type { ReactNode } from 'react';

import { GuestAccount } from './GuestAccount';
import { OwnerConflictChoice } from './OwnerConflictChoice';
import { SignedInAccount } from './SignedInAccount';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { useAccountStore } from '../../hooks/useStores';

export function AccountScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Account" />
      <AccountContent />
    </Screen>
  );
}

function AccountContent(): ReactNode {
  const { isSyncAvailable, session, ownerConflict, lastEmail } = useAccountStore((state) => state);
  if (!isSyncAvailable) {
    return (
      <ScreenContent>
        <EmptyState
          icon="cloud-offline-outline"
          title="Sync isn’t set up"
          message="This copy of Silkfold has no sign-in. Your collection is saved on this device, and everything else works as usual."
        />
      </ScreenContent>
    );
  }
  if (ownerConflict) return <OwnerConflictChoice conflict={ownerConflict} />;
  if (session) return <SignedInAccount email={session.email} />;
  return <GuestAccount lastEmail={lastEmail} />;
}
