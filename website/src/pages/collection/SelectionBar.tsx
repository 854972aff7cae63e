import { describeSelection, getSelectAllAction } from '@silkfold/core/collection/selection';
import { setStatusWithUndo } from '@silkfold/core/collection/undoableChanges';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SCARF_STATUSES, type ScarfStatus } from '@silkfold/core/scarf/fields';
import { close, pricetagOutline, trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';

import styles from './SelectionBar.module.css';
import type { Selection } from './useSelection';
import { Button, IconButton } from '../../components/Button';
import { DeleteScarvesDialog } from '../../components/DeleteScarvesDialog';
import { Menu, MenuItem } from '../../components/Menu';
import { StatusBadge } from '../../components/StatusBadge';
import { showSaveErrorToast, showUndoToast } from '../../components/toastStore';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useQueryStore, useStores } from '../../hooks/useStores';

export function SelectionBar({ selection }: { selection: Selection }): ReactElement {
  const { selectedEntries, selectEntries, endSelection } = selection;
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  const { collection } = useStores();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isEmpty = selectedEntries.length === 0;
  const selectAllAction = getSelectAllAction(visibleEntries, selectedEntries);

  useShortcuts({ Escape: endSelection, 'Mod+a': () => selectEntries(visibleEntries) });

  async function changeStatus(status: ScarfStatus): Promise<void> {
    showUndoToast(await setStatusWithUndo(collection.getState(), selectedEntries, status));
    endSelection();
  }

  const statusButton = (
    <Button variant="secondary" size="small" icon={pricetagOutline} disabled={isEmpty}>
      {ACTION_LABELS.changeStatus}
    </Button>
  );
  return (
    <section aria-label="Selection" data-bottom-bar className={styles.bar}>
      <div className={styles.group}>
        <IconButton
          icon={close}
          label={ACTION_LABELS.endSelection}
          variant="text"
          onClick={endSelection}
        />
        <p role="status" className={styles.count}>
          {describeSelection(selectedEntries)}
        </p>
        <Button variant="text" size="small" onClick={() => selectEntries(selectAllAction.entries)}>
          {selectAllAction.label}
        </Button>
      </div>
      <div className={styles.actions}>
        <Menu trigger={statusButton}>
          {SCARF_STATUSES.map((status) => (
            <MenuItem key={status} onSelect={() => changeStatus(status).catch(showSaveErrorToast)}>
              <StatusBadge status={status} />
            </MenuItem>
          ))}
        </Menu>
        <Button
          variant="dangerText"
          size="small"
          icon={trashOutline}
          disabled={isEmpty}
          onClick={() => setIsConfirmingDelete(true)}
        >
          Delete
        </Button>
      </div>
      {isConfirmingDelete && (
        <DeleteScarvesDialog
          entries={selectedEntries}
          onConfirm={endSelection}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </section>
  );
}
