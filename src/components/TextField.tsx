import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Field, useInputStyles } from './Field';
import { useTheme } from '../context/ThemeContext';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '../theme/typography';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  /** A sheet avoids the keyboard only for its own kind of input. */
  isInSheet?: boolean;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isInSheet,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} style={containerStyle}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.box,
          INPUT_TEXT_STYLE,
          { color: colors.text },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
