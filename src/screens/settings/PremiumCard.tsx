import { useNavigation } from '@react-navigation/native';
import { PREMIUM_PRODUCT_NAME } from '@silkfold/core/content/premium';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useEntitlementStore } from '../../hooks/useStores';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

export function PremiumCard(): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowForText();
  const navigation = useNavigation();
  const subtitle = useEntitlementStore(({ isPremium, hasEnded }) => {
    if (isPremium) return 'Active. Thank you for your support';
    return hasEnded ? 'Ended. Every scarf is still saved' : 'Every scarf, statistics and export';
  });
  return (
    <Touchable
      aria-label={PREMIUM_PRODUCT_NAME}
      accessibilityValue={{ text: subtitle }}
      style={styles.card}
      onPress={() => navigation.navigate('Premium')}
    >
      {!isNarrow && <BrandMark size={44} color="onPrimary" />}
      <View style={layoutStyles.fill}>
        <Text variant="heading" color="onPrimary">
          {PREMIUM_PRODUCT_NAME}
        </Text>
        <Text variant="small" color="onPrimary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
}));
