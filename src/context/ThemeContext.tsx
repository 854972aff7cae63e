import { COLORS, type Colors, type ColorScheme } from '@silkfold/core/theme/tokens';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from './AppContext';
import { useSettingsStore } from '../hooks/useStores';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useServices();
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  return (
    <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>
      {children}
    </ThemeContext>
  );
}

/** Renders `children` dark whatever the appearance setting. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
