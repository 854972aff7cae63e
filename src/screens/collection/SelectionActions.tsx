import { SCARF_STATUSES } from '@silkfold/core/scarf/fields';
import { STATUS_LABELS } from '@silkfold/core/scarf/labels';
import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSelectedEntries, type Selection } from './useSelection';
import { Button } from '../../components/Button';
import { DeleteScarvesSheet } from '../../components/DeleteScarvesSheet';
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
    <View role="toolbar" style={styles.toolbar}>
      <Button
        label="Change status"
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
      <Sheet title="Change status" isOpen={openSheet === 'set-status'} onClose={closeSheet}>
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
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: {
    position: 'absolute',
    bottom: SPACING.gutter,
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: '96%',
    padding: SPACING.sm - 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  button: { flexShrink: 1, paddingHorizontal: SPACING.lg },
}));
