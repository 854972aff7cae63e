import type { ColorName } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import markImage from '../../assets/splash-light.png';
import { useTheme } from '../context/ThemeContext';

export function BrandMark({
  size,
  color = 'primary',
}: {
  size: number | `${number}%`;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Image
      source={markImage}
      tintColor={colors[color]}
      contentFit="contain"
      cachePolicy="memory"
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
