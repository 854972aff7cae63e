import { countSelectedFilters, EMPTY_FILTERS } from '@silkfold/core/collection/filters';
import { getNoResultsText } from '@silkfold/core/content/collection';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQueryStore } from '../../hooks/useStores';

export function NoResults(): ReactNode {
  const lockedCount = useQueryStore((state) => state.lockedCount);
  const hasFilters = useQueryStore((state) => countSelectedFilters(state.filters) > 0);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const text = getNoResultsText(lockedCount);
  useAnnouncement(text.title);
  return (
    // The locked banner follows, and needs the icon's space to stay on screen.
    <EmptyState icon={lockedCount > 0 ? undefined : 'search-outline'} {...text}>
      <Button
        label={hasFilters ? 'Clear search and filters' : 'Clear the search'}
        variant="text"
        onPress={() => updateQuery({ searchText: '', filters: EMPTY_FILTERS })}
      />
    </EmptyState>
  );
}
