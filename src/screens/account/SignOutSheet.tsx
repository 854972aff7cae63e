import { SIGN_OUT_TITLE } from '@silkfold/core/account/accountText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatCount } from '@silkfold/core/content/counts';
import type { ReactNode } from 'react';

import { useAccountAction } from './useAccountAction';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useAccountStore, useSyncStore } from '../../hooks/useStores';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const signOut = useAccountStore((state) => state.signOut);
  const { isBusy, errorText, runAction, clearError } = useAccountAction();
  const unsyncedScarfCount = useSyncStore((state) => state.unsyncedScarfCount);
  const missingPhotoCount = useSyncStore((state) => state.missingPhotoCount);

  function closeSheet(): void {
    clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={SIGN_OUT_TITLE}
      message="Your scarves stay on this device, and you can still edit them. Syncing stops until you sign in again."
      confirmLabel={ACTION_LABELS.signOut}
      isBusy={isBusy}
      onConfirm={() => runAction(signOut)}
      onClose={closeSheet}
    >
      {unsyncedScarfCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={`${formatCount(unsyncedScarfCount, 'scarf has', 'scarves have')} changes that are only on this device so far.`}
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          icon="cloud-download-outline"
          message={`${formatCount(missingPhotoCount, 'photograph has', 'photographs have')} not reached this device yet.`}
        />
      )}
      {errorText ? <Notice tone="error" message={errorText} /> : null}
    </ConfirmSheet>
  );
}
