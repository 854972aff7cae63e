import { describeSelection, getSelectAllAction } from '@silkfold/core/collection/selection';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ReactNode } from 'react';

import { useSelectedEntries, type Selection } from './useSelection';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQueryStore } from '../../hooks/useStores';

export function SelectionHeader({ selection }: { selection: Selection }): ReactNode {
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  const selectedEntries = useSelectedEntries(selection);
  const selectAllAction = getSelectAllAction(visibleEntries, selectedEntries);
  const title = describeSelection(selectedEntries);
  useAnnouncement(title);
  return (
    <StackHeader
      title={title}
      left={
        <IconButton
          icon="close"
          label={ACTION_LABELS.endSelection}
          onPress={selection.endSelection}
        />
      }
      right={
        <Button
          label={selectAllAction.label}
          variant="text"
          isCompact
          onPress={() => selection.selectEntries(selectAllAction.entries)}
        />
      }
    />
  );
}
