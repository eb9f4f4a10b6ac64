import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { DonorDetailScreen } from '../screens/donors/DonorDetailScreen';
import { DonorFormScreen } from '../screens/donors/DonorFormScreen';
import { DonorsScreen } from '../screens/donors/DonorsScreen';
import { BuildHistoryScreen } from '../screens/history/BuildHistoryScreen';
import { ModificationFormScreen } from '../screens/history/ModificationFormScreen';
import { PartDetailScreen } from '../screens/parts/PartDetailScreen';
import { PartFormScreen } from '../screens/parts/PartFormScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { StatisticsScreen } from '../screens/projects/StatisticsScreen';
import { TrashScreen } from '../screens/settings/TrashScreen';
import { MainTabs } from './MainTabs';
import { ProjectTabs } from './ProjectTabs';
import { boxRoutes } from './routes/boxRoutes';
import { importRoutes } from './routes/importRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { planningRoutes } from './routes/planningRoutes';
import { proRoutes } from './routes/proRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { wiringRoutes } from './routes/wiringRoutes';
import { FORM_OPTIONS, Stack } from './stack';

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="ProjectHome" component={ProjectTabs} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="BuildHistory" component={BuildHistoryScreen} />
      <Stack.Screen name="PartDetail" component={PartDetailScreen} />
      <Stack.Screen name="Donors" component={DonorsScreen} />
      <Stack.Screen name="DonorDetail" component={DonorDetailScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />

      {photoRoutes}
      {proRoutes}
      {boxRoutes}
      {wiringRoutes}
      {planningRoutes}
      {importRoutes}
      {syncRoutes}
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="PartForm" component={PartFormScreen} />
        <Stack.Screen name="ModificationForm" component={ModificationFormScreen} />
        <Stack.Screen name="DonorForm" component={DonorFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
