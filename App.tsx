import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProvider } from './src/context/AppContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppLoader } from './src/screens/launch/AppLoader';
import { ErrorScreen } from './src/screens/launch/ErrorScreen';
import type { AppServices } from './src/services/services';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppProvider services={services}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <AppLoader>
                  <RootNavigator />
                </AppLoader>
              </ErrorBoundary>
            </ThemeProvider>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
