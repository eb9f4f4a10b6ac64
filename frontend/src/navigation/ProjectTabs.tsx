import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import type { ProjectTabParams, ProjectTabProps, ScreenProps } from './routeTypes';
import { TabBar, type TabDefinition } from './TabBar';
import { PartsScreen } from '../screens/parts/PartsScreen';
import { ProjectHomeScreen } from '../screens/projects/ProjectHomeScreen';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

const PROJECT_TABS: (TabDefinition<keyof ProjectTabParams> & { TabScreen: ComponentType<ProjectTabProps> })[] = [
  { name: 'Parts', icon: 'construct-outline', activeIcon: 'construct', TabScreen: PartsScreen },
];

export function ProjectTabs({ route }: ScreenProps<'ProjectHome'>) {
  const { projectId } = route.params;
  return (
    <ProjectHomeScreen key={projectId} projectId={projectId}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={PROJECT_TABS} />}
      >
        {PROJECT_TABS.map(({ name, TabScreen }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabScreen projectId={projectId} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </ProjectHomeScreen>
  );
}
