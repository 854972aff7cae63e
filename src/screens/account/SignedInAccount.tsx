import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ClaimRefusal } from '@silkfold/core/store/entitlementStore';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AccountSummary } from './AccountSummary';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { SyncDetails } from './SyncDetails';
import { Card } from '../../components/Card';
import { MenuCard, type MenuItem } from '../../components/MenuCard';
import { Notice } from '../../components/Notice';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useEntitlementStore, useToastStore } from '../../hooks/useStores';

const CLAIM_REFUSAL_TEXT: Record<ClaimRefusal, string> = {
  'invalid-purchase':
    'We couldn’t confirm your purchase with the store. We will try again the next time Silkfold starts.',
  'purchase-already-claimed':
    'Your purchase belongs to another Silkfold account. Sign in to that one to use Premium everywhere.',
};

export function SignedInAccount({ email }: { email: string }): ReactNode {
  const claimRefusal = useEntitlementStore((state) => state.claimRefusal);
  const websiteItems = useWebsiteItems();
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete-account' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ScreenContent>
        <Card>
          <AccountSummary email={email} />
          <SyncDetails />
        </Card>
        {claimRefusal && (
          <Notice
            tone="warning"
            title="Premium is on this device only"
            message={CLAIM_REFUSAL_TEXT[claimRefusal]}
          />
        )}
        <MenuCard
          items={[
            ...websiteItems,
            {
              icon: 'log-out-outline',
              label: ACTION_LABELS.signOut,
              onPress: () => setOpenSheet('sign-out'),
            },
          ]}
        />
        <Text variant="small" color="textSecondary" style={styles.footnote}>
          Signing out keeps your scarves on this device.
        </Text>
        <MenuCard
          items={[
            {
              icon: 'trash-outline',
              label: ACTION_LABELS.deleteAccount,
              isDestructive: true,
              onPress: () => setOpenSheet('delete-account'),
            },
          ]}
        />
      </ScreenContent>
      <SignOutSheet isOpen={openSheet === 'sign-out'} onClose={closeSheet} />
      <DeleteAccountSheet
        email={email}
        isOpen={openSheet === 'delete-account'}
        onClose={closeSheet}
      />
    </>
  );
}

/** Returns the website's menu item, or none when the build has no website. */
function useWebsiteItems(): MenuItem[] {
  const { websiteUrl } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  if (websiteUrl === null) return [];

  const openWebsite = (): void => {
    Linking.openURL(websiteUrl).catch(() =>
      showToast({ message: `We couldn’t open a browser. The website is at ${websiteUrl}` }),
    );
  };
  return [{ icon: 'globe-outline', label: 'Open the website', onPress: openWebsite }];
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.lg } });
