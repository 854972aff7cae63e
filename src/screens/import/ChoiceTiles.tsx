import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/AppContext';
import { createStyleHook } from '../../theme/createStyleHook';

interface ChoiceTilesProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; content: ReactNode }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          style={[styles.tile, option.value === value && styles.selected]}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        >
          {option.content}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
