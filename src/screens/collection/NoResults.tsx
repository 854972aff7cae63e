import { countSelectedFilters, EMPTY_FILTERS } from '@silkfold/core/collection/filters';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { getNoResultsText } from '@silkfold/core/content/collection';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useQueryStore } from '../../hooks/useStores';

// In a shorter window, the icon or locked message would move what follows under the keyboard or the add button.
const FULL_LAYOUT_MIN_HEIGHT = 760;

export function NoResults(): ReactNode {
  const isCompact = useScaledWindowSize().height < FULL_LAYOUT_MIN_HEIGHT;
  const lockedCount = useQueryStore((state) => state.lockedCount);
  const hasFilters = useQueryStore((state) => countSelectedFilters(state.filters) > 0);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const text = getNoResultsText(lockedCount);
  useAnnouncement(text.title);
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {lockedCount > 0 ? (
        // The locked banner follows as this state's action.
        <EmptyState title={text.title} message={isCompact ? undefined : text.message} />
      ) : (
        <EmptyState icon={isCompact ? undefined : 'search-outline'} {...text}>
          <Button
            label={hasFilters ? ACTION_LABELS.clearQuery : 'Clear the search'}
            variant="text"
            isCompact
            onPress={() => updateQuery({ searchText: '', filters: EMPTY_FILTERS })}
          />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm },
  compact: { marginTop: -SPACING.md },
});
