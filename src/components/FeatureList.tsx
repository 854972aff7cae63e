import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface FeatureListProps {
  features: readonly { icon: IconName; title: string; text: string }[];
}

export function FeatureList({ features }: FeatureListProps): ReactNode {
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <IconCircle icon={icon} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="textSecondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center' },
});
