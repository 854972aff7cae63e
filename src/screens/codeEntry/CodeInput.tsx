import { extractCodeDigits } from '@silkfold/core/account/signInInput';
import { SIGN_IN_TEXT } from '@silkfold/core/account/signInText';
import { SIGN_IN_CODE_LENGTH } from '@silkfold/core/backend/callables';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, isInvalid, isDisabled, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    // Input that does not fit after the current digits replaces them: a paste, or typing after a wrong code.
    const addedDigits = text.startsWith(code) ? extractCodeDigits(text.slice(code.length)) : '';
    const isOverflowing = code.length + addedDigits.length > SIGN_IN_CODE_LENGTH;
    const nextCode = isOverflowing ? addedDigits : extractCodeDigits(text);
    if (nextCode !== code) onChange(nextCode);
  }

  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextInput
        aria-label={SIGN_IN_TEXT.codeLabel}
        value={code}
        editable={!isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // caretHidden would also suppress the Paste menu.
        cursorColor="transparent"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 340 },
  disabled: { opacity: 0.45 },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches below an opacity of 0.01. With text this small, a tap puts the caret at its end.
  input: {
    opacity: 0.02,
    fontSize: 1,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
