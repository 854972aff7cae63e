import type { ImportState } from '@silkfold/core/import/importState';
import { DISCARD_NAMES_TEXT } from '@silkfold/core/import/previewText';
import { useEffect, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useStore, type StoreApi } from 'zustand';

import { ConfirmDialog } from '../../components/Dialog';

const STOP_MESSAGE =
  'The import will stop. The scarves added so far are kept, and importing the file again adds the rest.';

/** Asks before the user leaves a running import or names that they typed. */
export function ExitGuard({ store }: { store: StoreApi<ImportState> }): ReactNode {
  const isImporting = useStore(store, ({ task }) => task?.name === 'import');
  const hasEnteredNames = useStore(
    store,
    ({ step }) =>
      (step.name === 'mapping' || step.name === 'preview') && step.enteredNames.size > 0,
  );
  const needsConfirmation = isImporting || hasEnteredNames;
  const blocker = useBlocker(needsConfirmation);
  useBeforeUnload((event) => needsConfirmation && event.preventDefault());
  useEffect(() => store.getState().cancelTask, [store]);
  useEffect(() => {
    // The import can finish while the question is open.
    if (blocker.state === 'blocked' && !needsConfirmation) blocker.reset();
  }, [blocker, needsConfirmation]);

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        {...DISCARD_NAMES_TEXT}
        message={isImporting ? STOP_MESSAGE : DISCARD_NAMES_TEXT.message}
        isDestructive
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      />
    )
  );
}
