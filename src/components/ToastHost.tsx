import { useIsFocused } from '@react-navigation/native';
import { DURATIONS_MS, RADII, SHADOWS, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import { useEffect, type ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FixedBar } from './FixedBar';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToastStore } from '../hooks/useStores';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles } from '../theme/layout';

const MESSAGE_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;

/** Shows the current toast on the focused screen, `bottomInset` above its lower edge. */
export function ToastHost({ bottomInset }: { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  const hideToast = useToastStore((state) => state.hideToast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (toast === null) return null;
  return (
    <FixedBar style={[layoutStyles.column, styles.container, { bottom: bottomInset + SPACING.md }]}>
      <Animated.View entering={FadeIn.duration(DURATIONS_MS.medium)} style={styles.toast}>
        <Text role="status" color="background" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable style={styles.action} onPress={runAction}>
            <Text variant="bodyStrong" color="background">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </FixedBar>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flex: 1,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
