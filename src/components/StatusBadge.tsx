import type { ScarfStatus } from '@silkfold/core/scarf/fields';
import { STATUS_LABELS } from '@silkfold/core/scarf/labels';
import { RADII } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../context/ThemeContext';

export function StatusBadge({ status }: { status: ScarfStatus }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${status}Fill`] }]}>
      <Text variant="badge" color={status}>
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.pill },
});
