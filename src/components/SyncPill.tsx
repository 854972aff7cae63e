import { useNavigation } from '@react-navigation/native';
import { getSyncStatus, type SyncStatus } from '@silkfold/core/sync/syncStatus';
import { RADII, SIZES, SPACING, TYPE_SCALE, type ColorName } from '@silkfold/core/theme/tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useServices } from '../context/AppContext';
import { useTheme } from '../context/ThemeContext';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAccountStore, useSyncStore } from '../hooks/useStores';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

// The window widths that fit the pill beside the title, at the default text size.
const MIN_WIDTH = 280;
const MIN_OFFLINE_WIDTH = 500;
const NARROW_WINDOW_WIDTH = 340;

const APPEARANCE_BY_TONE: Record<
  SyncStatus['tone'],
  { icon: IconName; iconColor?: ColorName; color: ColorName; background: ColorName }
> = {
  local: { icon: 'phone-portrait-outline', color: 'textSecondary', background: 'muted' },
  syncing: { icon: 'sync-outline', color: 'textSecondary', background: 'muted' },
  synced: {
    icon: 'checkmark-circle',
    iconColor: 'keep',
    color: 'textSecondary',
    background: 'muted',
  },
  offline: { icon: 'cloud-offline-outline', color: 'unsure', background: 'unsureFill' },
  attention: { icon: 'alert-circle-outline', color: 'rehome', background: 'rehomeFill' },
};

/** The accessory of a TabHeader. It opens Account. */
export function SyncPill(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { locale } = useServices().region;
  const time = useCurrentTime();
  const account = useAccountStore((state) => state);
  const status = useSyncStore(useShallow((sync) => getSyncStatus(account, sync, { time, locale })));
  const { icon, iconColor, color, background } = APPEARANCE_BY_TONE[status.tone];
  useOutcomeAnnouncement(status);

  // Other texts wrap inside the pill, so that a sync never moves the collection up or down.
  const minWidth = status.tone === 'offline' ? MIN_OFFLINE_WIDTH : MIN_WIDTH;
  const isBesideTitle = width >= minWidth * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return (
    <View style={[styles.slot, isBesideTitle ? styles.besideTitle : styles.ownRow]}>
      <Touchable
        aria-label={status.text}
        accessibilityHint="Opens Account"
        hitSlop={SPACING.sm}
        style={[styles.pill, { backgroundColor: colors[background] }]}
        onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
      >
        <Icon name={icon} size={15} color={iconColor ?? color} />
        <Text
          variant="label"
          color={color}
          style={[styles.text, width <= NARROW_WINDOW_WIDTH && styles.narrowText]}
        >
          {status.text}
        </Text>
      </Touchable>
    </View>
  );
}

/** Announces an outcome only when its tone differs from the last one, so progress and routine syncs are silent. */
function useOutcomeAnnouncement({ text, tone }: SyncStatus): void {
  const outcomeToneRef = useRef(tone);
  useEffect(() => {
    if (tone === 'syncing' || tone === outcomeToneRef.current) return;
    outcomeToneRef.current = tone;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
}

const styles = StyleSheet.create({
  // hitSlop does not extend past the parent, so the slot is a full touch target high.
  slot: { justifyContent: 'center', minHeight: SIZES.touchTarget },
  besideTitle: { flex: 1, alignItems: 'flex-end' },
  ownRow: { width: '100%', alignItems: 'flex-start', marginVertical: -6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 30,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  narrowText: { fontSize: TYPE_SCALE.badge.fontSize },
});
