import { BRAND_MARK } from '@silkfold/core/theme/brandMark';
import type { ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

export function BrandMark({
  size,
  color = 'primary',
}: {
  size: number | `${number}%`;
  color?: ColorName;
}): ReactNode {
  const fill = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {BRAND_MARK.outlines.map(({ path, strokeWidth }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={fill}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      ))}
      {BRAND_MARK.petals.map(({ path, transform }) => (
        <Path key={transform} d={path} transform={transform} fill={fill} />
      ))}
      <Circle cx={50} cy={50} r={BRAND_MARK.centerRadius} fill={fill} />
    </Svg>
  );
}
