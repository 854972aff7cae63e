import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { DURATIONS_MS, RADII, SPACING } from '@silkfold/core/theme/tokens';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetHostWidth, useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useSheetPresentation } from './useSheetPresentation';
import { useBackHandler } from '../hooks/useBackHandler';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles, MAX_CONTENT_WIDTH } from '../theme/layout';

const MAX_SHEET_HEIGHT = 780;
const FULL_HEIGHT_RATIO = 0.92;
const ANIMATION_CONFIG = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /**
   * By default the sheet fits its children, pads them and scrolls. At full height they bring their
   * own padding (SHEET_PADDING) and scrollable, and `footer` stays at the bottom.
   */
  isFullHeight?: boolean;
  footer?: ReactNode;
  /** Rendered through a portal, so contexts provided inside the screen do not reach it. */
  children?: ReactNode;
}

export const SHEET_PADDING = SPACING.xl;

export function Sheet({
  isOpen,
  onClose,
  title,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostWidth = useSheetHostWidth();
  const { height } = useWindowDimensions();
  const fullHeight = Math.min(MAX_SHEET_HEIGHT, FULL_HEIGHT_RATIO * (height - insets.top));
  const snapPoints = useMemo(() => [fullHeight], [fullHeight]);
  const presentationProps = useSheetPresentation(isOpen, onClose);

  useBackHandler(isOpen, onClose);
  useSheetRegistration(isOpen);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isFullHeight && layoutStyles.fill,
        { paddingBottom: Math.max(insets.bottom, SHEET_PADDING) },
      ]}
    >
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View style={isFullHeight ? layoutStyles.fill : styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );

  return (
    <BottomSheetModal
      {...presentationProps}
      // An accessible sheet hides its children from screen readers.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={isFullHeight ? snapPoints : undefined}
      enableDynamicSizing={!isFullHeight}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (hostWidth - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
    />
  );
}

// Screen readers announce the default background and handle as sliders, which do nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 38, height: 5, backgroundColor: colors.border },
  content: { gap: SPACING.md },
  title: { paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.xs },
  body: { gap: SPACING.md, paddingHorizontal: SHEET_PADDING },
  footer: { gap: SPACING.sm, paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.xs },
}));
