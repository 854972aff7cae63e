import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import { createStyleHook } from '../theme/createStyleHook';
import { INPUT_TEXT_STYLE, MAX_BAR_FONT_SCALE } from '../theme/typography';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A sheet avoids the keyboard only for its own kind of input. */
  isInSheet?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  isInSheet,
  style,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.container, style]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={ACTION_LABELS.clearSearch}
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
