import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import type { IconName } from '../components/Icon';
import { Toolbar } from '../components/Toolbar';

export interface TabDefinition<Name extends string> {
  name: Name;
  icon: IconName;
  activeIcon: IconName;
}

export function TabBar({ tabs, state, navigation }: BottomTabBarProps & { tabs: TabDefinition<string>[] }) {
  const items = tabs.map(({ name, icon, activeIcon }, index) => ({
    label: name,
    icon: index === state.index ? activeIcon : icon,
    isActive: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <Toolbar role="tablist" items={items} />;
}
