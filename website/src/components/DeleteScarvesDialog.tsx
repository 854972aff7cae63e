import { deleteWithUndo } from '@silkfold/core/collection/undoableChanges';
import { getDeleteConfirmationText } from '@silkfold/core/content/collection';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import type { ReactElement } from 'react';

import { ConfirmDialog } from './Dialog';
import { showSaveErrorToast, showUndoToast } from './toastStore';
import { useStores } from '../hooks/useStores';

interface DeleteScarvesDialogProps {
  entries: readonly ScarfEntry[];
  /** Called before the deletion is stored, so that a scarf's own page can be left first. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteScarvesDialog({
  entries,
  onConfirm,
  onCancel,
}: DeleteScarvesDialogProps): ReactElement {
  const { collection } = useStores();

  function deleteEntries(): void {
    onConfirm();
    deleteWithUndo(collection.getState(), entries).then(showUndoToast, showSaveErrorToast);
  }

  return (
    <ConfirmDialog
      {...getDeleteConfirmationText(entries)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteEntries}
      onCancel={onCancel}
    />
  );
}
