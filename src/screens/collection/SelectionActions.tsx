import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SCARF_STATUSES } from '@silkfold/core/scarf/fields';
import { STATUS_LABELS } from '@silkfold/core/scarf/labels';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectedEntries, type Selection } from './useSelection';
import { Button } from '../../components/Button';
import { DeleteScarvesSheet } from '../../components/DeleteScarvesSheet';
import { FixedBar } from '../../components/FixedBar';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useScarfActions } from '../../hooks/useScarfActions';
import { createStyleHook } from '../../theme/createStyleHook';

type ActionName = 'set-status' | 'delete';

export function SelectionActions({ selection }: { selection: Selection }): ReactNode {
  const styles = useStyles();
  const entries = useSelectedEntries(selection);
  const { deleteScarves, setStatus } = useScarfActions();
  const [openSheet, setOpenSheet] = useState<ActionName | null>(null);
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const isDisabled = entries.length === 0 || pendingAction !== null;
  const closeSheet = (): void => setOpenSheet(null);

  /** A failed action keeps the selection, so that it can be tried again. */
  async function runAction(action: () => Promise<boolean>): Promise<void> {
    closeSheet();
    if (isDisabled) return;
    setPendingAction(openSheet);
    const isStored = await action();
    setPendingAction(null);
    if (isStored) selection.endSelection();
  }

  return (
    <FixedBar role="toolbar" style={styles.toolbar}>
      <Button
        label={ACTION_LABELS.changeStatus}
        icon="pricetag-outline"
        isCompact
        isBusy={pendingAction === 'set-status'}
        disabled={isDisabled}
        style={styles.button}
        onPress={() => setOpenSheet('set-status')}
      />
      <Button
        label="Delete"
        aria-label="Delete selected"
        icon="trash-outline"
        variant="dangerText"
        isCompact
        isBusy={pendingAction === 'delete'}
        disabled={isDisabled}
        style={styles.button}
        onPress={() => setOpenSheet('delete')}
      />
      <Sheet
        title={ACTION_LABELS.changeStatus}
        isOpen={openSheet === 'set-status'}
        onClose={closeSheet}
      >
        <View role="radiogroup">
          {SCARF_STATUSES.map((status) => (
            <OptionRow
              key={status}
              label={STATUS_LABELS[status]}
              isSelected={entries.every((entry) => entry.scarf.status === status)}
              onPress={() => void runAction(() => setStatus(entries, status))}
            />
          ))}
        </View>
      </Sheet>
      <DeleteScarvesSheet
        entries={entries}
        isOpen={openSheet === 'delete'}
        onConfirm={() => void runAction(() => deleteScarves(entries))}
        onClose={closeSheet}
      />
    </FixedBar>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, flexShrink: 1, maxWidth: 240, paddingHorizontal: SPACING.xs },
}));
