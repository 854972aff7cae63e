import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAccountStore, useSyncStore } from './useStores';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useServices } from '../context/AppContext';
import { useTheme } from '../context/ThemeContext';

interface PullToSync {
  /** For a list's prop of the same name. Undefined when the build has no backend. */
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  /** The sheet that a guest's pull-down opens. */
  signInPrompt: ReactElement;
}

export function usePullToSync(): PullToSync {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { RefreshControl } = useServices();
  const isSyncAvailable = useAccountStore((state) => state.isSyncAvailable);
  const isSignedIn = useAccountStore((state) => state.session !== null);
  const syncNow = useSyncStore((state) => state.syncNow);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  async function refreshCollection(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  function openAccount(): void {
    setIsPromptOpen(false);
    navigation.navigate('Tabs', { screen: 'Account' });
  }

  return {
    refreshControl: isSyncAvailable ? (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={isSignedIn ? refreshCollection : () => setIsPromptOpen(true)}
      />
    ) : undefined,
    signInPrompt: (
      <ConfirmSheet
        isOpen={isPromptOpen}
        title="Sign in to sync"
        message="Keep your scarves and photographs in step across your devices and the website. It’s optional, and there is no password."
        confirmLabel={ACTION_LABELS.signIn}
        cancelLabel="Not now"
        onConfirm={openAccount}
        onClose={() => setIsPromptOpen(false)}
      />
    ),
  };
}
