import { SPACING } from '@silkfold/core/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsTablet } from '../hooks/useIsTablet';
import { useScaledWindowSize } from '../hooks/useScaledWindowSize';
import { layoutStyles } from '../theme/layout';

// Below this scaled window height, a footer with a notice can fill the screen.
const MIN_HEIGHT_FOR_PINNED_FOOTER = 450;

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
  /** Actions that stay in view while the children scroll. With very large text they scroll too. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The scrolling column of a screen, clear of the home indicator. */
export function ScreenContent({
  footer,
  contentContainerStyle,
  children,
  ...scrollViewProps
}: ScreenContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const isTablet = useIsTablet();
  const scaledHeight = useScaledWindowSize().height;
  const isFooterPinned = Boolean(footer) && scaledHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isFooterPinned && isTablet && styles.fitContent}
        contentContainerStyle={[
          layoutStyles.column,
          styles.content,
          !isFooterPinned && bottomPadding,
          contentContainerStyle,
        ]}
        {...scrollViewProps}
      >
        {children}
        {footer && !isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
      </ScrollView>
      {isFooterPinned && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

/** Actions below a scrollable, whose content fades out above them. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme().colors;
  return (
    <View style={[layoutStyles.column, styles.footer, useBottomPadding()]}>
      <LinearGradient colors={[`${background}00`, background]} style={styles.gradient} />
      {children}
    </View>
  );
}

function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: Math.max(useBottomInset() + SPACING.xs, SPACING.lg) };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  // The bottom of a tablet is far from short content, so there the footer follows it.
  fitContent: { flexGrow: 0 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
  gradient: {
    position: 'absolute',
    top: -SPACING.lg,
    left: 0,
    right: 0,
    height: SPACING.lg,
    pointerEvents: 'none',
  },
});
