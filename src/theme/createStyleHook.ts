import { COLORS, type Colors, type ColorScheme } from '@silkfold/core/theme/tokens';
import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** Returns a hook for themed styles. Each colour scheme's styles are created once and shared by all instances. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors, colorScheme: ColorScheme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light, 'light')),
    dark: StyleSheet.create(createStyles(COLORS.dark, 'dark')),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
