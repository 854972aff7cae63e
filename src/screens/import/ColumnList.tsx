import type { MappingStep } from '@silkfold/core/import/importState';
import { isFieldTarget, type ColumnTarget, type MappedColumn } from '@silkfold/core/import/mapping';
import {
  formatExcerpts,
  formatSamples,
  listTargetGroups,
  MAPPING_TEXT,
  TARGET_LABELS,
} from '@silkfold/core/import/mappingText';
import { useState, type ReactNode } from 'react';

import { SettingCard, SelectRow, ToggleRow } from './SettingRows';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface ColumnListProps {
  step: MappingStep;
  onChangeTarget: (columnIndex: number, target: ColumnTarget) => void;
  onChangeHasHeaderRow: (hasHeaderRow: boolean) => void;
}

export function ColumnList({
  step: { mapping, isHeaderUncertain },
  onChangeTarget,
  onChangeHasHeaderRow,
}: ColumnListProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // It is kept when isSheetOpen becomes false, so that the sheet keeps its content while it closes.
  const [editedColumn, setEditedColumn] = useState<MappedColumn | null>(null);

  function editColumn(column: MappedColumn): void {
    setEditedColumn(column);
    setIsSheetOpen(true);
  }

  function selectTarget(column: MappedColumn, target: ColumnTarget): void {
    onChangeTarget(column.index, target);
    setEditedColumn({ ...column, target });
    setIsSheetOpen(false);
  }

  return (
    <SettingCard>
      {isHeaderUncertain && (
        <ToggleRow
          title={MAPPING_TEXT.headerOption}
          text={MAPPING_TEXT.headerHint}
          isFirst
          isChecked={mapping.table.headerRow !== null}
          onChange={onChangeHasHeaderRow}
        />
      )}
      {mapping.columns.map((column, index) => (
        <SelectRow
          key={column.index}
          title={column.header}
          text={formatSamples(column)}
          value={TARGET_LABELS[column.target]}
          isFirst={index === 0 && !isHeaderUncertain}
          isMuted={!isFieldTarget(column.target)}
          onPress={() => editColumn(column)}
        />
      ))}
      <Sheet
        title={formatExcerpts([editedColumn?.header ?? ''])}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {editedColumn && (
          <TargetChips
            column={editedColumn}
            onSelect={(target) => selectTarget(editedColumn, target)}
          />
        )}
      </Sheet>
    </SettingCard>
  );
}

function TargetChips({
  column,
  onSelect,
}: {
  column: MappedColumn;
  onSelect: (target: ColumnTarget) => void;
}): ReactNode {
  return (
    <>
      <Text color="textSecondary" numberOfLines={2}>
        {formatSamples(column)}
      </Text>
      {listTargetGroups(column).map(({ label, targets }) => (
        <Field key={label} label={label}>
          <ChipGroup>
            {targets.map((target) => (
              <Chip
                key={target}
                role="radio"
                label={TARGET_LABELS[target]}
                isSelected={target === column.target}
                onPress={() => onSelect(target)}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
    </>
  );
}
