import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParams } from './routes';
import { Icon } from '../components/Icon';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../context/ThemeContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { useEditorRecovery } from '../screens/editor/useEditorRecovery';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { FONT_FAMILIES } from '../theme/typography';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Collection: 'grid',
  Statistics: 'stats-chart',
  Account: 'person',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useEditorRecovery();
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.sansMedium,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarIcon: ({ focused }) => {
          const icon = TAB_ICONS[route.name];
          return (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={23}
              color={focused ? 'primary' : 'textSecondary'}
            />
          );
        },
      })}
    >
      <Tab.Screen
        name="Collection"
        component={CollectionScreen}
        options={{ title: 'Collection' }}
      />
      <Tab.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={{ title: 'Statistics' }}
      />
      <Tab.Screen name="Account" component={AccountScreen} options={{ title: 'Account' }} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
    </Tab.Navigator>
  );
}

function renderTabLayout({
  route,
  children,
}: {
  route: { name: keyof TabParams };
  children: ReactNode;
}): ReactElement {
  const addButtonInset = route.name === 'Collection' ? SIZES.addButton + SPACING.gutter : 0;
  return (
    <>
      {children}
      <ToastHost bottomInset={addButtonInset} />
    </>
  );
}
