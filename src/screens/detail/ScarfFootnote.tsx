import { formatTimestampDate } from '@silkfold/core/scarf/dates';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { getScarfSyncStatus } from '@silkfold/core/sync/syncStatus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useAccountStore, useSyncStore } from '../../hooks/useStores';

/** When the scarf was added and whether it has synced, with Retry after a failure. */
export function ScarfFootnote({ entry }: { entry: ScarfEntry }): ReactNode {
  const { locale } = useServices().region;
  const isSignedIn = useAccountStore((state) => state.session !== null);
  const isSyncing = useSyncStore((state) => state.isSyncingRecords || state.isTransferringPhotos);
  const retryPhotos = useSyncStore((state) => state.retryPhotos);
  const { text, tone } = getScarfSyncStatus(entry, isSignedIn);
  const hasFailed = tone === 'attention';
  return (
    <View style={styles.footnote}>
      <Text variant="small" color="textSecondary" align="center">
        Added {formatTimestampDate(entry.scarf.createdAt, locale)}
        {hasFailed ? '\n' : ' · '}
        <Text variant="small" color={hasFailed ? 'danger' : 'textSecondary'}>
          {text}
        </Text>
      </Text>
      {hasFailed && (
        <Button
          label="Retry"
          icon="refresh"
          variant="text"
          isCompact
          isBusy={isSyncing}
          onPress={() => void retryPhotos()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footnote: { alignItems: 'center' } });
