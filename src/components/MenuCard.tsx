import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStyleHook } from '../theme/createStyleHook';
import { layoutStyles } from '../theme/layout';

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
            <Text
              variant="rowTitle"
              color={isDestructive ? 'danger' : 'text'}
              style={layoutStyles.fill}
            >
              {label}
            </Text>
            {value ? (
              <Text variant="small" color="textSecondary">
                {value}
              </Text>
            ) : null}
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
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
