import {
  EMPTY_FILTERS,
  toggleFilterValue,
  type FilterField,
  type Filters,
} from '@silkfold/core/collection/filters';
import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useQueryStore } from '../../../hooks/useStores';

export interface FilterSheetState {
  isOpen: boolean;
  /** The field that the sheet was opened for; null for every field. */
  initialField: FilterField | null;
  /** The field whose options are listed in full; null for the overview. */
  listedField: FilterField | null;
  /** The selection in the sheet. Closing the sheet discards it. */
  draftFilters: Filters;
  openSheet: (field: FilterField | null) => void;
  closeSheet: () => void;
  setListedField: (field: FilterField | null) => void;
  toggleValue: (field: FilterField, value: string) => void;
  /** Clears the fields on display, in the collection too, and leaves the sheet open. */
  clearFilters: () => void;
  applyFilters: () => void;
}

export function useFilterSheet(): FilterSheetState {
  const { playHaptic } = useServices();
  const appliedFilters = useQueryStore((state) => state.filters);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const [isOpen, setIsOpen] = useState(false);
  const [initialField, setInitialField] = useState<FilterField | null>(null);
  const [listedField, setListedField] = useState<FilterField | null>(null);
  const [draftFilters, setDraftFilters] = useState(appliedFilters);

  function removeListedValues(filters: Filters): Filters {
    return listedField ? { ...filters, [listedField]: [] } : EMPTY_FILTERS;
  }

  return {
    isOpen,
    initialField,
    listedField,
    draftFilters,
    openSheet(field) {
      setInitialField(field);
      setListedField(field);
      setDraftFilters(appliedFilters);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    setListedField,
    toggleValue(field, value) {
      playHaptic('selection');
      setDraftFilters((filters) => toggleFilterValue(filters, field, value));
    },
    clearFilters() {
      setDraftFilters(removeListedValues);
      updateQuery({ filters: removeListedValues(appliedFilters) });
    },
    applyFilters() {
      setIsOpen(false);
      updateQuery({ filters: draftFilters });
    },
  };
}
