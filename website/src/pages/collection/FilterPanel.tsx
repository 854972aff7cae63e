import { getFilterOptions, type FilterOption } from '@silkfold/core/collection/filterOptions';
import {
  FILTER_FIELD_LABELS,
  FILTER_FIELDS,
  toggleFilterValue,
  type FilterField,
} from '@silkfold/core/collection/filters';
import { formatCount, formatNumber } from '@silkfold/core/content/counts';
import { useDeferredValue, useState, type ReactElement } from 'react';

import styles from './FilterPanel.module.css';
import { useCollectionUrl } from './useCollectionUrl';
import { Checkbox } from '../../components/Checkbox';
import { useQueryStore } from '../../hooks/useStores';

const COLLAPSED_OPTION_COUNT = 6;

export function FilterPanel(): ReactElement {
  // Deferred, so that re-sorted cards are painted before the options are counted again.
  const entries = useDeferredValue(useQueryStore((state) => state.sortedEntries));
  const optionsByField = getFilterOptions(entries);
  return (
    <div className={styles.panel}>
      {FILTER_FIELDS.map((field) => (
        <FilterGroup key={field} field={field} options={optionsByField[field]} />
      ))}
    </div>
  );
}

interface FilterGroupProps {
  field: FilterField;
  options: readonly FilterOption[];
}

function FilterGroup({ field, options }: FilterGroupProps): ReactElement | null {
  const { changeQuery } = useCollectionUrl();
  const filters = useQueryStore((state) => state.filters);
  const [isExpanded, setIsExpanded] = useState(false);
  const isSelected = (option: FilterOption): boolean => filters[field].includes(option.value);
  const usedOptions = options.filter((option) => option.count > 0 || isSelected(option));
  const visibleOptions = usedOptions.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || isSelected(option),
  );
  if (usedOptions.length === 0) return null;

  return (
    <fieldset className={styles.group}>
      <legend className="overline">{FILTER_FIELD_LABELS[field]}</legend>
      {visibleOptions.map((option) => (
        <Checkbox
          key={option.value}
          className={styles.option}
          checked={isSelected(option)}
          onChange={() => changeQuery({ filters: toggleFilterValue(filters, field, option.value) })}
        >
          <span className="truncate">{option.label}</span>{' '}
          <span className={styles.count}>{formatNumber(option.count)}</span>
        </Checkbox>
      ))}
      {usedOptions.length > COLLAPSED_OPTION_COUNT && (
        <button
          type="button"
          aria-expanded={isExpanded}
          className={styles.expandButton}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Show fewer' : `All ${formatCount(usedOptions.length, field)}`}
        </button>
      )}
    </fieldset>
  );
}
