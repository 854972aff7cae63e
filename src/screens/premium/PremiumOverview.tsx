import {
  PREMIUM_BENEFITS,
  PREMIUM_HEADLINE,
  PREMIUM_PRODUCT_NAME,
} from '@silkfold/core/content/premium';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeatureList } from '../../components/FeatureList';
import { ScarfIllustration } from '../../components/ScarfIllustration';
import { Text } from '../../components/Text';
import { useFontScale } from '../../hooks/useFontScale';

// The height of the screen's other parts, a notice included: text grows with the font scale, and spacing does not.
const TEXT_HEIGHT = 330;
const SPACING_HEIGHT = 230;
const MIN_ILLUSTRATION_HEIGHT = 100;

/** The headline and benefits, below an illustration that takes only the height they leave. */
export function PremiumOverview(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  const remainingHeight = safeHeight - SPACING_HEIGHT - TEXT_HEIGHT * useFontScale();
  return (
    <View style={styles.overview}>
      {remainingHeight >= MIN_ILLUSTRATION_HEIGHT && (
        <ScarfIllustration variant="premium" maxHeight={remainingHeight} />
      )}
      <View style={styles.heading}>
        <Text variant="overline" color="primary" align="center" style={styles.productName}>
          {PREMIUM_PRODUCT_NAME}
        </Text>
        <Text role="heading" variant={remainingHeight < 0 ? 'title' : 'display'} align="center">
          {PREMIUM_HEADLINE}
        </Text>
      </View>
      <View style={styles.benefits}>
        <FeatureList features={PREMIUM_BENEFITS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xl, paddingTop: SPACING.xl },
  heading: { gap: SPACING.md },
  // Keeps large text clear of the Close button.
  productName: { paddingHorizontal: SIZES.touchTarget + SPACING.xs },
  benefits: { width: '100%', maxWidth: 326, alignSelf: 'center' },
});
