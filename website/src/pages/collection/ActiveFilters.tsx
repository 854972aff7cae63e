import { getFilterOptions } from '@silkfold/core/collection/filterOptions';
import { EMPTY_FILTERS, FILTER_FIELDS, toggleFilterValue } from '@silkfold/core/collection/filters';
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
  const optionsByField = useQueryStore((state) => getFilterOptions(state.sortedEntries));
  const chips = FILTER_FIELDS.flatMap((field) =>
    filters[field].map((value) => ({
      field,
      value,
      label: optionsByField[field].find((option) => option.value === value)?.label ?? value,
    })),
  );
  if (chips.length === 0) return null;

  return (
    <div role="group" aria-label="Active filters" className={styles.activeFilters}>
      {chips.map(({ field, value, label }) => (
        <Button
          key={`${field}:${value}`}
          size="small"
          aria-label={`Remove filter ${label}`}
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
