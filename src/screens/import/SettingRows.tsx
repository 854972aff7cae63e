import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

interface RowProps {
  title: string;
  text: string;
  isFirst: boolean;
}

export function SettingCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={useStyles().card}>{children}</Card>;
}

export function SelectRow({
  value,
  isMuted,
  ...rowProps
}: RowProps & { value: string; isMuted?: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsNarrowForText();
  const color = isMuted ? 'textSecondary' : 'text';
  return (
    <SettingRow {...rowProps} isStacked={isStacked} accessibilityValue={{ text: value }}>
      <View style={[styles.value, !isStacked && styles.sideValue, !isMuted && styles.filledValue]}>
        <Text variant="chip" color={color} style={styles.valueText}>
          {value}
        </Text>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </SettingRow>
  );
}

export function ToggleRow({
  isChecked,
  onChange,
  ...rowProps
}: RowProps & { isChecked: boolean; onChange: (isChecked: boolean) => void }): ReactNode {
  return (
    <SettingRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </SettingRow>
  );
}

function SettingRow({
  title,
  text,
  isFirst,
  isStacked,
  children,
  ...touchableProps
}: RowProps & TouchableProps & { isStacked?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={text}
      style={[styles.row, isStacked && styles.stackedRow, !isFirst && styles.separator]}
      {...touchableProps}
    >
      <View style={isStacked ? styles.stackedText : layoutStyles.fill}>
        <Text variant="bodyMedium" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {text}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  stackedText: { alignSelf: 'stretch' },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sideValue: { maxWidth: '55%' },
  filledValue: { borderColor: colors.muted, backgroundColor: colors.muted },
  valueText: { flexShrink: 1 },
}));
