import { SORT_ORDER_LABELS, SORT_ORDERS, type SortOrder } from '@silkfold/core/collection/sort';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatResultCount } from '@silkfold/core/content/collection';
import { clsx } from 'clsx';
import { bookOutline, checkmarkCircleOutline, gridOutline, listOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { FilterDrawer } from './FilterDrawer';
import { SearchField } from './SearchField';
import styles from './Toolbar.module.css';
import { useCollectionUrl } from './useCollectionUrl';
import type { Selection } from './useSelection';
import { IconButton } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import segmentStyles from '../../components/SegmentedControl.module.css';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useQueryStore } from '../../hooks/useStores';

export function Toolbar({ selection }: { selection: Selection }): ReactElement {
  const { changeQuery } = useCollectionUrl();
  const sortOrder = useQueryStore((state) => state.sortOrder);
  const totalCount = useQueryStore((state) => state.sortedEntries.length);
  const visibleCount = useQueryStore((state) => state.visibleEntries.length);

  return (
    <div className={styles.toolbar}>
      <div className={styles.heading}>
        <h1 className={styles.title}>Collection</h1>
        <p role="status" className={styles.count}>
          {formatResultCount(visibleCount, totalCount)}
        </p>
      </div>
      <div className={styles.controls}>
        <SearchField />
        <FilterDrawer buttonClassName={clsx(styles.outlinedButton, styles.filterButton)} />
        <SelectField
          label={ACTION_LABELS.sortScarves}
          isLabelHidden
          className={styles.sort}
          value={sortOrder}
          onChange={(event) => changeQuery({ sortOrder: event.target.value as SortOrder })}
        >
          {SORT_ORDERS.map((order) => (
            <option key={order} value={order}>
              {SORT_ORDER_LABELS[order]}
            </option>
          ))}
        </SelectField>
        <IconButton
          icon={checkmarkCircleOutline}
          label="Select scarves"
          aria-pressed={selection.isActive}
          className={styles.outlinedButton}
          onClick={selection.isActive ? selection.endSelection : () => selection.selectEntries([])}
        />
        <ViewToggle />
      </div>
    </div>
  );
}

function ViewToggle(): ReactElement {
  const { view, getViewPath } = useCollectionUrl();
  const appendQuery = useQueryPath();
  const links = [
    {
      label: 'Gallery',
      icon: gridOutline,
      path: getViewPath('gallery'),
      isCurrent: view === 'gallery',
    },
    { label: 'Table', icon: listOutline, path: getViewPath('table'), isCurrent: view === 'table' },
    { label: 'Lookbook', icon: bookOutline, path: appendQuery('/lookbook'), isCurrent: false },
  ];
  return (
    <nav aria-label="View" className={segmentStyles.track}>
      {links.map(({ label, icon, path, isCurrent }) => (
        <Link
          key={label}
          to={path}
          title={label}
          aria-label={label}
          aria-current={isCurrent}
          className={clsx(segmentStyles.segment, isCurrent && segmentStyles.selected)}
        >
          <Icon icon={icon} />
        </Link>
      ))}
    </nav>
  );
}
