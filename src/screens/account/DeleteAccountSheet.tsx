import { getMissingPhotosWarning } from '@silkfold/core/account/accountText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { SyncFailure } from '@silkfold/core/sync/syncActivity';
import { useEffect, type ReactNode } from 'react';

import { SyncProgressBar } from './SyncProgressBar';
import { useAccountAction } from './useAccountAction';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccountStore, useSyncStore, useToastStore } from '../../hooks/useStores';

// After any other failure, the account may hold scarves that this device lacks.
const PHOTO_FAILURES: readonly SyncFailure[] = ['transfer-failed', 'photo-file-missing'];

interface DeleteAccountSheetProps {
  email: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ email, isOpen, onClose }: DeleteAccountSheetProps): ReactNode {
  const deleteAccount = useAccountStore((state) => state.deleteAccount);
  const retryPhotos = useSyncStore((state) => state.retryPhotos);
  const isSyncingRecords = useSyncStore((state) => state.isSyncingRecords);
  const showToast = useToastStore((state) => state.showToast);
  const deletion = useAccountAction();

  // This device is about to hold the only copy, so it first fetches what it lacks.
  useEffect(() => {
    if (isOpen) void retryPhotos();
  }, [isOpen, retryPhotos]);

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast({ message: 'Account deleted. Your scarves are still on this device.' });
  }

  function closeSheet(): void {
    deletion.clearError();
    onClose();
  }

  const footer = (
    <>
      <Button
        label={ACTION_LABELS.deleteAccount}
        variant="danger"
        disabled={isSyncingRecords}
        isBusy={deletion.isBusy}
        onPress={() => deletion.runAction(confirmDeletion)}
      />
      <Button label="Cancel" variant="secondary" disabled={deletion.isBusy} onPress={closeSheet} />
    </>
  );
  return (
    <Sheet
      // A failure reopens a sheet that was swiped away during the request.
      isOpen={isOpen || deletion.errorText !== null}
      title="Delete your account?"
      footer={footer}
      onClose={closeSheet}
    >
      <Text color="textSecondary">
        This removes <Text variant="bodyStrong">{email}</Text> and everything synced to it from our
        servers and the website. It can’t be undone.
      </Text>
      {deletion.errorText ? (
        <Notice tone="error" message={deletion.errorText} />
      ) : (
        <LocalCopyNotice />
      )}
      <SyncProgressBar />
    </Sheet>
  );
}

/** Says whether this device has everything that the account holds. */
function LocalCopyNotice(): ReactNode {
  const { isSyncingRecords, isTransferringPhotos, failure, missingPhotoCount } = useSyncStore(
    (state) => state,
  );
  const missingPhotosWarning = getMissingPhotosWarning(missingPhotoCount);

  if (isSyncingRecords) {
    return <Notice icon="sync-outline" message="Checking that everything is on this device…" />;
  }
  if (failure !== null && !PHOTO_FAILURES.includes(failure)) {
    const message = 'We couldn’t check for changes made elsewhere, so those could be lost.';
    return <Notice tone="warning" message={`${message} ${missingPhotosWarning ?? ''}`.trim()} />;
  }
  if (missingPhotosWarning === null) {
    return <Notice tone="success" message="Your scarves and photographs stay on this device." />;
  }
  // A warning is announced at each change of its count, which would be constant during a download.
  return isTransferringPhotos ? (
    <Notice
      icon="cloud-download-outline"
      title="Wait to keep every photograph"
      message={missingPhotosWarning}
    />
  ) : (
    <Notice tone="warning" message={missingPhotosWarning} />
  );
}
