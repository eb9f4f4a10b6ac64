import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { BuildsScreen } from '../screens/projects/BuildsScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { MainTabParams } from './routeTypes';
import { TabBar, type TabDefinition } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabParams>();

const MAIN_TABS: (TabDefinition<keyof MainTabParams> & { TabScreen: ComponentType })[] = [
  { name: 'Builds', icon: 'car-sport-outline', activeIcon: 'car-sport', TabScreen: BuildsScreen },
  { name: 'Search', icon: 'search-outline', activeIcon: 'search', TabScreen: SearchScreen },
  { name: 'Reminders', icon: 'alarm-outline', activeIcon: 'alarm', TabScreen: RemindersScreen },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings', TabScreen: SettingsScreen },
];

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={MAIN_TABS} />}>
      {MAIN_TABS.map(({ name, TabScreen }) => (
        <Tabs.Screen key={name} name={name} component={TabScreen} />
      ))}
    </Tabs.Navigator>
  );
}
