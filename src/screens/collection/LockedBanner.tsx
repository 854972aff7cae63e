import { useNavigation } from '@react-navigation/native';
import { formatLockedCount } from '@silkfold/core/collection/freeLimit';
import { getLockedBannerMessage } from '@silkfold/core/content/collection';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useQueryStore } from '../../hooks/useStores';
import { createStyleHook } from '../../theme/createStyleHook';

export function LockedBanner(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const lockedCount = useQueryStore((state) => state.lockedCount);
  const hasCards = useQueryStore((state) => state.visibleEntries.length > 0);
  if (lockedCount === 0) return null;

  const title = formatLockedCount(lockedCount);
  const message = getLockedBannerMessage(lockedCount);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={message}
      style={[styles.banner, !hasCards && styles.centered]}
      onPress={() => navigation.navigate('Premium')}
    >
      <View style={styles.iconCircle}>
        <Icon name="lock-closed" size={18} color="onPrimary" />
      </View>
      <View style={styles.text}>
        <Text variant="name" color="onPrimary">
          {title}
        </Text>
        <Text variant="small" color="onPrimary">
          {message}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 18,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  centered: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: `${colors.onPrimary}26`,
  },
  text: { flex: 1, gap: 2 },
}));
