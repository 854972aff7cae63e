import { RADII, type ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../context/ThemeContext';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconCircle({
  icon,
  size = 44,
  color = 'primary',
  backgroundColor = 'muted',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={icon} size={Math.max(19, Math.round(size * 0.42))} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
