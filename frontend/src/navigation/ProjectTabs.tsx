import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { BoardScreen } from '../screens/board/BoardScreen';
import { BoxesScreen } from '../screens/boxes/BoxesScreen';
import { ClearanceScreen } from '../screens/clearance/ClearanceScreen';
import { PartsScreen } from '../screens/parts/PartsScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { ProjectHomeScreen } from '../screens/projects/ProjectHomeScreen';
import { WiringScreen } from '../screens/wiring/WiringScreen';
import type { ProjectTabParams, ProjectTabProps, ScreenProps } from './routeTypes';
import { TabBar, type TabDefinition } from './TabBar';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

const PROJECT_TABS: (TabDefinition<keyof ProjectTabParams> & { TabScreen: ComponentType<ProjectTabProps> })[] = [
  { name: 'Parts', icon: 'construct-outline', activeIcon: 'construct', TabScreen: PartsScreen },
  { name: 'Photos', icon: 'images-outline', activeIcon: 'images', TabScreen: PhotosScreen },
  { name: 'Wiring', icon: 'git-network-outline', activeIcon: 'git-network', TabScreen: WiringScreen },
  { name: 'Clearance', icon: 'resize-outline', activeIcon: 'resize', TabScreen: ClearanceScreen },
  { name: 'Boxes', icon: 'cube-outline', activeIcon: 'cube', TabScreen: BoxesScreen },
  { name: 'Board', icon: 'clipboard-outline', activeIcon: 'clipboard', TabScreen: BoardScreen },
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
