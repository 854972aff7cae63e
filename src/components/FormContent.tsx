import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { layoutStyles } from '../theme/layout';

// From the caret, this clears a three-line error and one button, and still fits a 568-point screen.
const KEYBOARD_OFFSET = 150;

/** The scrolling column of a one-field form. It keeps the field and the button below it above the keyboard. */
export function FormContent({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingTop: SPACING.xs } });
