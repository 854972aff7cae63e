import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useEntitlementStore } from '../../hooks/useStores';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

const AVATAR_SIZE = 56;

export function AccountSummary({ email }: { email: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowForText();
  const isPremium = useEntitlementStore((state) => state.isPremium);
  return (
    <View style={styles.summary}>
      {!isNarrow && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onPrimary">
            {email.charAt(0).toUpperCase()}
          </Text>
        </View>
      )}
      <View accessible style={layoutStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={isNarrow ? undefined : 1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="small" color="textSecondary">
          {isPremium ? 'Premium' : 'Free'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: SPACING.xs,
    paddingBottom: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
