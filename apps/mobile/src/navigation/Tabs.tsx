import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon.tsx';
import { AuditListScreen } from '../screens/audits/AuditListScreen.tsx';
import { LibraryScreen } from '../screens/library/LibraryScreen.tsx';
import type { TabRoutes } from '../screens/routes.ts';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { SyncCentreScreen } from '../screens/sync/SyncCentreScreen.tsx';
import { typography } from '../theme/typography.ts';
import { usePalette } from '../theme/usePalette.tsx';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 62;

const ICONS: Record<keyof TabRoutes, readonly [resting: IconName, focused: IconName]> = {
  Audits: ['clipboard-check-outline', 'clipboard-check'],
  Library: ['book-open-page-variant-outline', 'book-open-page-variant'],
  Sync: ['cloud-sync-outline', 'cloud-sync'],
  Settings: ['cog-outline', 'cog'],
};

export function Tabs(): ReactElement {
  const { quietText } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: quietText,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarIcon: ({ color, focused }) => (
          <Icon name={ICONS[route.name][focused ? 1 : 0]} colour={color} />
        ),
      })}
    >
      <Tab.Screen name="Audits" component={AuditListScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Sync" component={SyncCentreScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2 },
  label: { ...typography.caption, fontWeight: 'normal' },
});
