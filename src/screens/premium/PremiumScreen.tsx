import {
  PREMIUM_BENEFITS,
  PREMIUM_HEADLINE,
  PREMIUM_PRODUCT_NAME,
} from '@silkfold/core/content/premium';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EntitlementSummary } from './EntitlementSummary';
import { PurchaseActions } from './PurchaseActions';
import { usePurchase } from './usePurchase';
import { FeatureList } from '../../components/FeatureList';
import { IconButton } from '../../components/IconButton';
import { ScarfIllustration } from '../../components/ScarfIllustration';
import { Screen, ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useEntitlementStore, useToastStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layout';

// On a shorter window, the illustration would push the benefits out of view.
const MIN_ILLUSTRATED_HEIGHT = 720;

export function PremiumScreen({ navigation, route }: RootScreenProps<'Premium'>): ReactNode {
  const { height } = useWindowDimensions();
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
        <ScreenContent
          contentContainerStyle={styles.content}
          footer={
            isSummaryShown ? (
              <EntitlementSummary onContinue={continueToDestination} />
            ) : (
              <PurchaseActions purchase={purchase} />
            )
          }
        >
          {height >= MIN_ILLUSTRATED_HEIGHT && <ScarfIllustration variant="premium" />}
          <View style={styles.heading}>
            <Text variant="overline" color="primary" align="center">
              {PREMIUM_PRODUCT_NAME}
            </Text>
            <Text role="heading" variant="display" align="center">
              {PREMIUM_HEADLINE}
            </Text>
          </View>
          <View style={styles.benefits}>
            <FeatureList features={PREMIUM_BENEFITS} />
          </View>
        </ScreenContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.gutter, zIndex: 1 },
  content: { justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xxxl },
  heading: { gap: SPACING.md },
  benefits: { width: '100%', maxWidth: 326, alignSelf: 'center' },
});
