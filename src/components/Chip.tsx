import { RADII, SIZES, SPACING, type ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { createStyleHook } from '../theme/createStyleHook';

const HIT_SLOP = (SIZES.touchTarget - SIZES.chip) / 2;

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  color = 'text',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="chip" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={contentColor} />}
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
