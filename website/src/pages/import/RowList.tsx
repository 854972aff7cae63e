import { canNameRow, type ImportRow } from '@silkfold/core/import/convertRow';
import type { RowGroupName } from '@silkfold/core/import/groupRows';
import { formatNameRowLabel, NAME_ROW_TEXT } from '@silkfold/core/import/nameRowText';
import {
  describeCells,
  describeFields,
  describeUnparsedValues,
  ROW_PROBLEM_TEXT,
} from '@silkfold/core/import/previewText';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import styles from './RowList.module.css';
import { Button } from '../../components/Button';
import { StatusBadge } from '../../components/StatusBadge';
import { VirtualGrid } from '../../components/VirtualGrid';
import { useServices } from '../../hooks/useStores';

interface RowListProps {
  rows: readonly ImportRow[];
  groupName: RowGroupName;
  keepsUnparsedValues: boolean;
  onName: (row: ImportRow) => void;
}

type RowProps = Pick<RowListProps, 'keepsUnparsedValues' | 'onName'> & { row: ImportRow };

export function RowList({ rows, groupName, ...rowProps }: RowListProps): ReactElement {
  const RowContent = groupName === 'invalid' ? InvalidRow : ValidRow;
  return (
    <VirtualGrid
      items={rows}
      columnCount={1}
      role="list"
      label="Rows"
      className={styles.list}
      renderItem={(row, index) => (
        <div
          key={row.rowNumber}
          role="listitem"
          aria-posinset={index + 1}
          aria-setsize={rows.length}
          className={styles.row}
        >
          <span className={clsx(styles.rowNumber, 'overline')}>Row {row.rowNumber}</span>
          <RowContent row={row} {...rowProps} />
        </div>
      )}
    />
  );
}

function ValidRow({ row, keepsUnparsedValues }: RowProps): ReactElement {
  const { locale } = useServices().region;
  const details = describeFields(row, locale).join(' · ');
  return (
    <>
      <div className={styles.text}>
        <TextLine className={styles.name} text={row.fields.designName} />
        <TextLine className={styles.details} text={details} />
        <TextLine
          className={styles.unparsedValues}
          text={describeUnparsedValues(row, keepsUnparsedValues)}
        />
      </div>
      <StatusBadge status={row.fields.status} />
    </>
  );
}

function InvalidRow({ row, onName }: RowProps): ReactElement {
  return (
    <>
      <div className={styles.text}>
        <strong>{row.problem && ROW_PROBLEM_TEXT[row.problem]}</strong>
        <TextLine className={styles.details} text={describeCells(row)} />
      </div>
      {canNameRow(row) && (
        <Button
          variant="secondary"
          size="small"
          aria-label={formatNameRowLabel(row)}
          onClick={() => onName(row)}
        >
          {NAME_ROW_TEXT.openLabel}
        </Button>
      )}
    </>
  );
}

function TextLine({ text, className }: { text: string; className: string | undefined }): ReactNode {
  return (
    text !== '' && (
      <p title={text} className={clsx(styles.line, className)}>
        {text}
      </p>
    )
  );
}
