import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from '../hooks/useFontScale';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles } from '../theme/layout';

// Multiplied by the font scale, which moves the detail below a large label.
const MIN_LABEL_WIDTH = 110;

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
  const minWidth = MIN_LABEL_WIDTH * useFontScale();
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
      <View style={styles.text}>
        <Text variant={isSelected ? 'button' : 'input'} style={[layoutStyles.fill, { minWidth }]}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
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
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
}));
