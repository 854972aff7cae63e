import { formatNumber } from '@silkfold/core/scarf/labels';
import type { ReactNode } from 'react';

import { useSelectedEntries, type Selection } from './useSelection';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQueryStore } from '../../hooks/useStores';

export function SelectionHeader({ selection }: { selection: Selection }): ReactNode {
  const visibleEntries = useQueryStore((state) => state.visibleEntries);
  const selectedCount = useSelectedEntries(selection).length;
  const isAllSelected = selectedCount > 0 && selectedCount === visibleEntries.length;
  const title = `${formatNumber(selectedCount)} selected`;
  useAnnouncement(title);
  return (
    <StackHeader
      title={title}
      left={<IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />}
      right={
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="text"
          isCompact
          onPress={() => selection.selectEntries(isAllSelected ? [] : visibleEntries)}
        />
      }
    />
  );
}
