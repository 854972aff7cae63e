import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHost } from '../components/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../context/ThemeContext';

/** Each stack screen hosts its own sheets and toast, because an iOS modal covers a host at the root. */
export function ScreenLayout({
  hasToast = true,
  children,
}: {
  hasToast?: boolean;
  children: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetHost>
      <FocusedStatusBar />
      {children}
      {hasToast && <ToastHost bottomInset={bottom} />}
    </SheetHost>
  );
}

function FocusedStatusBar(): ReactNode {
  const { colorScheme } = useTheme();
  return useIsFocused() && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
