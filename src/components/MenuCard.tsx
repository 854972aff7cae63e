import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStyleHook } from '../theme/createStyleHook';

export interface MenuItem {
  icon: IconName;
  label: string;
  value?: string;
  isLocked?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuCard({ items }: { items: readonly MenuItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map(({ icon, label, value, isLocked, isDestructive, onPress }, index) => (
        <Touchable
          key={label}
          aria-label={label}
          accessibilityValue={{ text: isLocked ? 'Needs Premium' : value }}
          style={styles.row}
          onPress={onPress}
        >
          <IconCircle icon={icon} size={36} color={isDestructive ? 'danger' : 'primary'} />
          <View style={[styles.rowContent, index > 0 && styles.separator]}>
            <View style={styles.text}>
              <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
                {label}
              </Text>
              {value ? (
                <Text variant="small" color="textSecondary">
                  {value}
                </Text>
              ) : null}
            </View>
            {isLocked && <Icon name="lock-closed" size={14} color="textSecondary" />}
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  // With large text the value moves below the label, which would otherwise break inside a word.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
