import {
  formatResendCountdown,
  isRetryableError,
  SIGN_IN_TEXT,
} from '@silkfold/core/account/signInText';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSignInStore } from '../../hooks/useStores';

const COUNTDOWN_INTERVAL_MS = 1_000;
const PENDING_TEXT = {
  'request-code': 'Sending a new code…',
  'verify-code': 'Checking your code…',
};

interface CodeActionProps {
  onResend: () => void;
  onRetry: () => void;
}

/** The line under the boxes: the request in progress, Retry, the countdown or Resend. */
export function CodeAction({ onResend, onRetry }: CodeActionProps): ReactNode {
  const { colors } = useTheme();
  const { pendingRequest, error, resendAvailableAt } = useSignInStore((state) => state);
  const remainingMs = resendAvailableAt - useCurrentTime(COUNTDOWN_INTERVAL_MS);

  if (pendingRequest !== null) {
    return (
      <View style={styles.status}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Text color="textSecondary" style={styles.pendingText}>
          {PENDING_TEXT[pendingRequest]}
        </Text>
      </View>
    );
  }
  if (isRetryableError(error)) {
    return <Button label="Retry" icon="refresh" isCompact onPress={onRetry} />;
  }
  if (error === 'expired-code')
    return <Button label={SIGN_IN_TEXT.resendLabel} isCompact onPress={onResend} />;
  if (remainingMs <= 0) {
    return (
      <Button label={SIGN_IN_TEXT.resendLabel} variant="secondary" isCompact onPress={onResend} />
    );
  }
  return (
    <View style={styles.status}>
      <Text color="textSecondary" style={styles.countdown}>
        {formatResendCountdown(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  pendingText: { flexShrink: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
});
