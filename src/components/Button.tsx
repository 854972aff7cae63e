import { RADII, SIZES, SPACING, type ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from '../context/ThemeContext';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const COLORS_BY_VARIANT: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'muted' },
  danger: { content: 'onPrimary', background: 'danger' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A 44-point pill, for headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background } = COLORS_BY_VARIANT[variant];
  // A compact button is as wide as its label, so a spinner beside the label would move its neighbours.
  const isLabelReplaced = isBusy && isCompact && !icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && (
        <ActivityIndicator
          color={colors[content]}
          style={isLabelReplaced && StyleSheet.absoluteFill}
          aria-hidden
        />
      )}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={[styles.label, isLabelReplaced && styles.hidden]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  textOnly: { minHeight: SIZES.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
