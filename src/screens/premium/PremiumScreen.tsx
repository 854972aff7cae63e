import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntitlementSummary } from './EntitlementSummary';
import { PremiumOverview } from './PremiumOverview';
import { PurchaseActions } from './PurchaseActions';
import { usePurchase } from './usePurchase';
import { CenteredContent } from '../../components/CenteredContent';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/AppContext';
import { useEntitlementStore, useToastStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layout';

export function PremiumScreen({ navigation, route }: RootScreenProps<'Premium'>): ReactNode {
  const { playHaptic } = useServices();
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const showToast = useToastStore((state) => state.showToast);
  const [isClosing, setIsClosing] = useState(false);

  function continueToDestination(): void {
    if (!navigation.isFocused()) return;
    if (route.params) navigation.replace(route.params.nextRoute);
    else navigation.goBack();
  }

  const purchase = usePurchase((action) => {
    setIsClosing(true);
    playHaptic('success');
    showToast({
      message:
        action === 'buy' ? 'Welcome to Premium. Every scarf is on view.' : 'Premium restored',
    });
    continueToDestination();
  });

  const isSummaryShown = isPremium && purchase.pendingAction === null && !isClosing;
  return (
    <Screen>
      <View style={layoutStyles.fill}>
        <IconButton
          icon="close"
          label="Close"
          style={styles.closeButton}
          onPress={() => navigation.goBack()}
        />
        <CenteredContent
          footer={
            isSummaryShown ? (
              <EntitlementSummary onContinue={continueToDestination} />
            ) : (
              <PurchaseActions purchase={purchase} />
            )
          }
        >
          <PremiumOverview />
        </CenteredContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.gutter, zIndex: 1 },
});
