import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContent } from './Screen';
import { useIsTablet } from '../hooks/useIsTablet';

interface CenteredContentProps {
  /** At the bottom of a phone's screen, and directly below the children on a tablet. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content of a screen that is one message and its actions. */
export function CenteredContent({ footer, children }: CenteredContentProps): ReactNode {
  const isTablet = useIsTablet();
  return (
    <ScreenContent footer={isTablet ? null : footer} contentContainerStyle={styles.content}>
      <View>{children}</View>
      {isTablet && <View style={styles.actions}>{footer}</View>}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  actions: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    marginTop: SPACING.xl,
  },
});
