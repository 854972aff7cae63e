import type { SortOrder } from '@silkfold/core/collection/sort';
import { formatByline, getAcquisitionFields, getDesignFields } from '@silkfold/core/scarf/labels';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { Scarf, ScarfEntry } from '@silkfold/core/scarf/schema';
import { clsx } from 'clsx';
import { arrowDown, arrowUp } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { EntryName } from './EntryName';
import styles from './Table.module.css';
import { useCollectionUrl } from './useCollectionUrl';
import type { Selection } from './useSelection';
import { Icon } from '../../components/Icon';
import { ScarfImage } from '../../components/ScarfImage';
import { StatusBadge } from '../../components/StatusBadge';
import { VirtualGrid } from '../../components/VirtualGrid';
import { useQueryStore, useServices } from '../../hooks/useStores';

/** The columns between Name and Status, by the label of their DisplayField. */
const TEXT_COLUMNS = ['Designer', 'Size', 'Material', 'Season', 'Year', 'Acquired', 'Price'];

/** The orders that a column's header cycles through. */
const SORT_ORDERS_BY_COLUMN: Record<string, readonly SortOrder[]> = {
  Name: ['name'],
  Year: ['year'],
  Acquired: ['newest-acquired', 'oldest-acquired'],
};

interface TableProps {
  entries: readonly ScarfEntry[];
  selection: Selection;
}

export function Table({ entries, selection }: TableProps): ReactElement {
  return (
    <div
      role="table"
      aria-label="Scarves"
      aria-rowcount={entries.length + 1}
      className={styles.table}
    >
      <div role="row" aria-rowindex={1} className={clsx(styles.row, styles.headerRow, 'overline')}>
        {['Name', ...TEXT_COLUMNS, 'Status'].map((column) => (
          <ColumnHeader key={column} column={column} />
        ))}
      </div>
      <VirtualGrid
        items={entries}
        columnCount={1}
        role="rowgroup"
        className={styles.body}
        renderItem={(entry, index) => (
          <div key={entry.id} role="row" aria-rowindex={index + 2} className={styles.row}>
            <div role="rowheader" data-column="Name" data-byline={formatByline(entry.scarf)}>
              <ScarfImage
                scarfId={entry.id}
                photo={getCoverPhoto(entry)}
                className={styles.image}
              />
              <EntryName scarf={entry.scarf} index={index} selection={selection} />
            </div>
            <TextCells scarf={entry.scarf} />
            <div role="cell" data-column="Status">
              <StatusBadge status={entry.scarf.status} />
            </div>
          </div>
        )}
      />
    </div>
  );
}

function ColumnHeader({ column }: { column: string }): ReactElement {
  const { changeQuery } = useCollectionUrl();
  const sortOrder = useQueryStore((state) => state.sortOrder);
  const sortOrders = SORT_ORDERS_BY_COLUMN[column] ?? [];
  const nextSortOrder = sortOrders.find((order) => order !== sortOrder) ?? sortOrders[0];
  const isSorted = sortOrders.includes(sortOrder);
  const direction =
    sortOrder === 'name' || sortOrder === 'oldest-acquired' ? 'ascending' : 'descending';

  return (
    <div role="columnheader" aria-sort={isSorted ? direction : undefined} data-column={column}>
      {nextSortOrder ? (
        <button type="button" onClick={() => changeQuery({ sortOrder: nextSortOrder })}>
          {column}
          {isSorted && <Icon icon={direction === 'ascending' ? arrowUp : arrowDown} size={13} />}
        </button>
      ) : (
        column
      )}
    </div>
  );
}

function TextCells({ scarf }: { scarf: Scarf }): ReactElement[] {
  const { locale } = useServices().region;
  const fields = [
    { label: 'Designer', value: scarf.designer },
    ...getDesignFields(scarf),
    ...getAcquisitionFields(scarf, locale),
  ];
  return TEXT_COLUMNS.map((column) => (
    <div key={column} role="cell" data-column={column} className="truncate">
      {fields.find((field) => field.label === column)?.value ?? '–'}
    </div>
  ));
}
