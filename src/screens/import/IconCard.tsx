import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { layoutStyles } from '../../theme/layout';

interface IconCardProps {
  icon: IconName;
  title: string;
  text: string;
  accessory?: ReactNode;
}

export function IconCard({ icon, title, text, accessory }: IconCardProps): ReactNode {
  const isNarrow = useIsNarrowForText();
  return (
    <Card style={styles.card}>
      {!isNarrow && <IconCircle icon={icon} />}
      <View style={layoutStyles.fill}>
        <Text variant="button" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {text}
        </Text>
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
