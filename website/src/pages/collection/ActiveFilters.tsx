import { listActiveFilters } from '@silkfold/core/collection/activeFilters';
import { EMPTY_FILTERS, toggleFilterValue } from '@silkfold/core/collection/filters';
import { formatRemoveFilterLabel } from '@silkfold/core/content/collection';
import { close } from 'ionicons/icons';
import type { ReactElement } from 'react';

import styles from './CollectionPage.module.css';
import { useCollectionUrl } from './useCollectionUrl';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useQueryStore } from '../../hooks/useStores';

export function ActiveFilters(): ReactElement | null {
  const { changeQuery } = useCollectionUrl();
  const filters = useQueryStore((state) => state.filters);
  const entries = useQueryStore((state) => state.sortedEntries);
  const chips = listActiveFilters(filters, entries);
  if (chips.length === 0) return null;

  return (
    <div role="group" aria-label="Active filters" className={styles.activeFilters}>
      {chips.map(({ field, value, label }) => (
        <Button
          key={`${field}:${value}`}
          size="small"
          aria-label={formatRemoveFilterLabel(label)}
          onClick={() => changeQuery({ filters: toggleFilterValue(filters, field, value) })}
        >
          <span className="truncate">{label}</span>
          <Icon icon={close} size={14} />
        </Button>
      ))}
      <Button variant="text" size="small" onClick={() => changeQuery({ filters: EMPTY_FILTERS })}>
        Clear filters
      </Button>
    </div>
  );
}
