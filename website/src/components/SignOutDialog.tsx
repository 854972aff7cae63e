import { getUnsyncedWarning, SIGN_OUT_TITLE } from '@silkfold/core/account/accountText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from './Dialog';
import { Notice } from './Notice';
import { useAccountAction } from '../hooks/useAccountAction';
import { useAccountStore, useServices, useSyncStore } from '../hooks/useStores';
import { hasUnsavedEdit } from '../services/unsavedEdits';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { photoLoader } = useServices();
  const signOut = useAccountStore((state) => state.signOut);
  const unsyncedWarning = useSyncStore((state) => getUnsyncedWarning(state.unsyncedScarfCount));
  const { isBusy, errorText, runAction } = useAccountAction();
  const [isEditing, setIsEditing] = useState(false);
  const losesChanges = isEditing || unsyncedWarning !== null;

  useEffect(() => void hasUnsavedEdit().then(setIsEditing), []);

  async function signOutAndReload(): Promise<void> {
    await signOut();
    await photoLoader.clearCache();
    // Loading the page again drops the collection from memory, and the search text from the URL.
    window.location.replace('/');
  }

  const message = (
    <>
      <p>Your collection stays in your account, and this browser’s copy of it is removed.</p>
      {unsyncedWarning && <Notice tone="warning">{unsyncedWarning}</Notice>}
      {isEditing && (
        <Notice tone="warning">
          You are still editing a scarf, here or in another tab. Its unsaved changes will be lost.
        </Notice>
      )}
      {errorText && <Notice tone="error">{errorText}</Notice>}
    </>
  );
  return (
    <ConfirmDialog
      title={SIGN_OUT_TITLE}
      message={message}
      confirmLabel={losesChanges ? 'Sign out anyway' : ACTION_LABELS.signOut}
      cancelLabel="Stay signed in"
      isDestructive={losesChanges}
      isBusy={isBusy}
      onConfirm={() => runAction(signOutAndReload)}
      onCancel={onClose}
    />
  );
}
