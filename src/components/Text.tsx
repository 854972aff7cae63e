import type { ColorName, TypeVariant } from '@silkfold/core/theme/tokens';
import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';

// Titles are large already, and the systems scale their own titles less than body text.
const MAX_TITLE_FONT_SCALE = 1.35;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
