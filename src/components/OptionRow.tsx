import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles } from '../theme/layout';

const ICONS_BY_ROLE = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  /** Secondary text before the check mark, such as a count or a code. */
  detail?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow({
  label,
  detail,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      <Text variant={isSelected ? 'button' : 'input'} style={layoutStyles.fill}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
