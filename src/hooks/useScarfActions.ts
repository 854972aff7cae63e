import {
  deleteWithUndo,
  setStatusWithUndo,
  type UndoableChange,
} from '@silkfold/core/collection/undoableChanges';
import { CHANGE_FAILED_MESSAGE } from '@silkfold/core/content/collection';
import type { ScarfStatus } from '@silkfold/core/scarf/fields';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';

import { useServices, useStores } from '../context/AppContext';

/** Each action resolves to whether its change was stored, and reports a failure in a toast. */
interface ScarfActions {
  deleteScarves: (entries: readonly ScarfEntry[]) => Promise<boolean>;
  setStatus: (entries: readonly ScarfEntry[], status: ScarfStatus) => Promise<boolean>;
  restoreScarves: (ids: readonly string[]) => Promise<boolean>;
}

export function useScarfActions(): ScarfActions {
  const { playHaptic } = useServices();
  const { collection, toast } = useStores();
  const { showToast } = toast.getState();

  function reportFailure(retry?: () => void): false {
    playHaptic('error');
    showToast({
      message: CHANGE_FAILED_MESSAGE,
      action: retry && { label: 'Retry', onPress: retry },
    });
    return false;
  }

  function offerUndo({ message, undoChange }: UndoableChange): true {
    const runUndo = (): void => void undoChange().catch(() => reportFailure(runUndo));
    showToast({ message, action: { label: 'Undo', onPress: runUndo } });
    return true;
  }

  return {
    deleteScarves: (entries) =>
      deleteWithUndo(collection.getState(), entries).then(offerUndo, () => reportFailure()),
    setStatus: (entries, status) =>
      setStatusWithUndo(collection.getState(), entries, status).then(offerUndo, () =>
        reportFailure(),
      ),
    restoreScarves: (ids) =>
      collection
        .getState()
        .restoreScarves(ids)
        .then(
          () => true,
          () => reportFailure(),
        ),
  };
}
