import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { RootStackParams } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { DarkThemeProvider, useTheme } from '../context/ThemeContext';
import { AboutScreen } from '../screens/about/AboutScreen';
import { CodeEntryScreen } from '../screens/codeEntry/CodeEntryScreen';
import { ScarfDetailScreen } from '../screens/detail/ScarfDetailScreen';
import { ScarfEditorScreen } from '../screens/editor/ScarfEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LookbookScreen } from '../screens/lookbook/LookbookScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} layout={renderTabsLayout} />
        <Stack.Screen name="ScarfDetail" component={ScarfDetailScreen} />
        <Stack.Screen
          name="ScarfEditor"
          component={ScarfEditorScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group
          screenOptions={{ animation: 'fade', gestureEnabled: false }}
          screenLayout={renderDarkLayout}
        >
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Lookbook" component={LookbookScreen} />
          <Stack.Screen name="Premium" component={PremiumScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

/** Each tab places the toast itself, above the tab bar. */
function renderTabsLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout hasToast={false}>{children}</ScreenLayout>;
}

function renderDarkLayout(props: { children: ReactNode }): ReactElement {
  return <DarkThemeProvider>{renderLayout(props)}</DarkThemeProvider>;
}

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: { ...colors, card: colors.surface, notification: colors.accent },
    }),
    [colorScheme, colors],
  );
}
