import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { layoutStyles } from '../theme/layout';

/** The background of a screen, clear of the status bar. An iOS modal already starts below it. */
export function Screen({
  isModal,
  children,
}: {
  isModal?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === 'ios' ? SPACING.xs : top;
  return (
    <View
      style={[
        layoutStyles.fill,
        { paddingTop, paddingLeft: left, paddingRight: right, backgroundColor: colors.background },
      ]}
    >
      {children}
    </View>
  );
}

interface ScreenContentProps extends ScrollViewProps {
  /** Actions that stay at the bottom while the children scroll. */
  footer?: ReactNode;
}

/** The scrolling column of a screen, clear of the home indicator. */
export function ScreenContent({
  footer,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layoutStyles.column,
          styles.content,
          !footer && bottomPadding,
          contentContainerStyle,
        ]}
        {...scrollViewProps}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layoutStyles.column, styles.footer, useBottomPadding()]}>{children}</View>;
}

function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: Math.max(useBottomInset() + SPACING.xs, SPACING.lg) };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
