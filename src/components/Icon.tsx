import createIconSet from '@expo/vector-icons/createIconSet';
import type { ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';

import glyphMap from '../../assets/fonts/Ionicons.json';
import iconFont from '../../assets/fonts/Ionicons.ttf';
import { useTheme } from '../context/ThemeContext';

const Ionicons = createIconSet(glyphMap, 'ionicons', iconFont);

export const ICON_FONT_ASSETS = Ionicons.font;

/** To add an icon, list it in scripts/fonts/iconNames.ts and run `npm run fonts`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
