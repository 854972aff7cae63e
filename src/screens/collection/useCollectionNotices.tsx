import { listCollectionNotices } from '@silkfold/core/collection/notices';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useCollectionStore, useEntitlementStore, useQueryStore } from '../../hooks/useStores';

/** Returns the notices that explain why scarves are missing. Dismissal lasts until the next launch. */
export function useCollectionNotices(): ReactElement | null {
  const unreadableCount = useCollectionStore((state) => state.unreadableIds.length);
  const hasPremiumEnded = useEntitlementStore((state) => state.hasEnded);
  const scarfCount = useQueryStore((state) => state.sortedEntries.length);
  const [dismissedTitles, setDismissedTitles] = useState<readonly string[]>([]);

  const notices = listCollectionNotices({ scarfCount, unreadableCount, hasPremiumEnded });
  const visibleNotices = notices.filter(({ title }) => !dismissedTitles.includes(title));
  if (visibleNotices.length === 0) return null;

  return (
    <View style={styles.notices}>
      {visibleNotices.map((notice) => (
        <Notice
          key={notice.title}
          {...notice}
          action={{
            label: 'Dismiss',
            onPress: () => setDismissedTitles([...dismissedTitles, notice.title]),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingBottom: SPACING.lg } });
