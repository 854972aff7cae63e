import { isFieldTarget, type ColumnTarget, type MappedColumn } from '@silkfold/core/import/mapping';
import {
  formatExcerpts,
  formatSamples,
  listTargetGroups,
  TARGET_LABELS,
} from '@silkfold/core/import/mappingText';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import styles from './ColumnTable.module.css';
import { SelectField } from '../../components/Field';

interface ColumnTableProps {
  columns: readonly MappedColumn[];
  onChangeTarget: (columnIndex: number, target: ColumnTarget) => void;
}

export function ColumnTable({ columns, onChangeTarget }: ColumnTableProps): ReactElement {
  return (
    <div>
      <div aria-hidden className={clsx(styles.row, styles.headings, 'overline')}>
        <span>Your column</span>
        <span>Examples</span>
        <span>Goes to</span>
      </div>
      <ul>
        {columns.map((column) => (
          <li key={column.index} className={styles.row}>
            <strong>{formatExcerpts([column.header])}</strong>
            <span className={styles.samples}>{formatSamples(column)}</span>
            <SelectField
              label={`${column.header} goes to`}
              isLabelHidden
              value={column.target}
              className={clsx(styles.target, !isFieldTarget(column.target) && styles.muted)}
              onChange={(event) => onChangeTarget(column.index, event.target.value as ColumnTarget)}
            >
              {listTargetGroups(column).map(({ label, targets }) => (
                <optgroup key={label} label={label}>
                  {targets.map((target) => (
                    <option key={target} value={target}>
                      {TARGET_LABELS[target]}
                    </option>
                  ))}
                </optgroup>
              ))}
            </SelectField>
          </li>
        ))}
      </ul>
    </div>
  );
}
