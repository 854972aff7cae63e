import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { EMPTY_COLLECTION_TITLE } from '@silkfold/core/content/collection';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ScarfIllustration } from '../../components/ScarfIllustration';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useAccountStore, useSyncStore } from '../../hooks/useStores';

export function EmptyCollection(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isGuest = useAccountStore(
    (state) => state.session === null && state.signOutReason !== 'expired',
  );
  const isFirstSyncRunning = useSyncStore(
    (state) => state.isSyncingRecords && state.lastSyncAt === null && state.failure === null,
  );
  const illustration = <ScarfIllustration variant="collection" />;

  if (isFirstSyncRunning) {
    return (
      <EmptyState
        illustration={illustration}
        title="Looking for your scarves"
        message="Any that are in your account will appear here in a moment."
      >
        <ActivityIndicator color={colors.primary} aria-hidden />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title={EMPTY_COLLECTION_TITLE}
      message="A photograph, a name and the story of how it came to you. A name is enough to begin."
    >
      <Button
        label={ACTION_LABELS.addScarf}
        icon="add"
        onPress={() => navigation.navigate('ScarfEditor')}
      />
      <Button
        label={ACTION_LABELS.importSpreadsheet}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Import')}
      />
      {isGuest && (
        <View style={styles.privacyNote}>
          <Icon name="lock-closed-outline" size={14} color="textSecondary" />
          <Text variant="small" color="textSecondary" style={styles.privacyText}>
            Private to this device. No account needed.
          </Text>
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.xxl,
  },
  privacyText: { flexShrink: 1 },
});
