import { RADII, SHADOWS, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useServices } from '../context/AppContext';
import { createStyleHook } from '../theme/createStyleHook';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** An option with an icon shows only the icon. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();

  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            style={[
              styles.segment,
              !option.icon && styles.textSegment,
              isSelected && styles.selected,
            ]}
            onPress={() => selectValue(option.value)}
          >
            {option.icon ? (
              <Icon name={option.icon} size={19} color={color} />
            ) : (
              <Text variant="chip" color={color}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors, colorScheme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.input,
    backgroundColor: colors.muted,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget - TRACK_PADDING,
    minHeight: SIZES.touchTarget - 2 * TRACK_PADDING,
    borderRadius: RADII.input - TRACK_PADDING,
  },
  textSegment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  selected: {
    backgroundColor: colors.surface,
    // A shadow does not show on a dark track.
    boxShadow: colorScheme === 'dark' ? `inset 0 0 0 1px ${colors.primary}` : SHADOWS.card,
  },
}));
