import { RETENTION_DAYS } from '@silkfold/core/collection/recentlyDeleted';
import { formatScarfCount } from '@silkfold/core/scarf/labels';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './Dialog';
import { showSaveErrorToast, showToast } from './toastStore';
import { useStores } from '../hooks/useStores';

interface DeleteScarvesDialogProps {
  entries: readonly ScarfEntry[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteScarvesDialog({
  entries,
  onDeleted,
  onClose,
}: DeleteScarvesDialogProps): ReactElement {
  const { deleteScarves, restoreScarves } = useStores().collection.getState();
  const [isBusy, setIsBusy] = useState(false);
  const subject =
    entries.length === 1 ? `“${entries[0]?.scarf.designName}”` : formatScarfCount(entries.length);

  async function deleteEntries(): Promise<void> {
    const ids = entries.map((entry) => entry.id);
    setIsBusy(true);
    await deleteScarves(ids);
    onDeleted();
    showToast({ message: `Deleted ${subject}`, onUndo: () => restoreScarves(ids) });
  }

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message={`You can restore ${entries.length === 1 ? 'it' : 'them'} from Recently deleted for ${RETENTION_DAYS} days.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={isBusy}
      onConfirm={() => deleteEntries().catch(showSaveErrorToast).finally(onClose)}
      onCancel={onClose}
    />
  );
}
