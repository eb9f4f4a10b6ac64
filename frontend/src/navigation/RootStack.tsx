import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { TaskFormScreen } from '../screens/board/TaskFormScreen';
import { BoxDetailScreen } from '../screens/boxes/BoxDetailScreen';
import { BoxLabelsScreen } from '../screens/boxes/BoxLabelsScreen';
import { BoxScanScreen } from '../screens/boxes/BoxScanScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ClearanceFormScreen } from '../screens/clearance/ClearanceFormScreen';
import { DonorDetailScreen } from '../screens/donors/DonorDetailScreen';
import { DonorFormScreen } from '../screens/donors/DonorFormScreen';
import { DonorsScreen } from '../screens/donors/DonorsScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ReportPreviewScreen } from '../screens/export/ReportPreviewScreen';
import { BuildHistoryScreen } from '../screens/history/BuildHistoryScreen';
import { ModificationFormScreen } from '../screens/history/ModificationFormScreen';
import { PartDetailScreen } from '../screens/parts/PartDetailScreen';
import { PartFormScreen } from '../screens/parts/PartFormScreen';
import { ComparePickerScreen } from '../screens/photos/ComparePickerScreen';
import { CompareScreen } from '../screens/photos/CompareScreen';
import { FolderGroupScreen } from '../screens/photos/FolderGroupScreen';
import { PhotoFolderScreen } from '../screens/photos/PhotoFolderScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ProScreen } from '../screens/pro/ProScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { StatisticsScreen } from '../screens/projects/StatisticsScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { TrashScreen } from '../screens/settings/TrashScreen';
import { ImportPartsScreen } from '../screens/spreadsheet/ImportPartsScreen';
import { AddDeviceScreen } from '../screens/sync/AddDeviceScreen';
import { JoinSyncScreen } from '../screens/sync/JoinSyncScreen';
import { PairingScanScreen } from '../screens/sync/PairingScanScreen';
import { RejectedRecordsScreen } from '../screens/sync/RejectedRecordsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { CanvasNoteFormScreen } from '../screens/wiring/CanvasNoteFormScreen';
import { ComponentFormScreen } from '../screens/wiring/ComponentFormScreen';
import { ConnectionsScreen } from '../screens/wiring/ConnectionsScreen';
import { DiagramScreen } from '../screens/wiring/DiagramScreen';
import { WireFormScreen } from '../screens/wiring/WireFormScreen';
import { MainTabs } from './MainTabs';
import { ProjectTabs } from './ProjectTabs';
import type { RootStackParams } from './routeTypes';

const Stack = createNativeStackNavigator<RootStackParams>();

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
      <Stack.Screen name="FolderGroup" component={FolderGroupScreen} />
      <Stack.Screen name="PhotoFolder" component={PhotoFolderScreen} />
      <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
      <Stack.Screen name="BoxLabels" component={BoxLabelsScreen} />
      <Stack.Screen name="BoxScan" component={BoxScanScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="ImportParts" component={ImportPartsScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen name="PairingScan" component={PairingScanScreen} />
      <Stack.Screen name="RejectedRecords" component={RejectedRecordsScreen} />

      {/* From iOS 26, swiping back starts anywhere on the screen, and would take over these screens' drags. */}
      <Stack.Screen name="Diagram" component={DiagramScreen} options={{ gestureEnabled: false }} />
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
      </Stack.Group>

      {/* Forms are not native modals, which on iOS would cover the sheets and messages of the portal host. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="PartForm" component={PartFormScreen} />
        <Stack.Screen name="ModificationForm" component={ModificationFormScreen} />
        <Stack.Screen name="DonorForm" component={DonorFormScreen} />
        <Stack.Screen name="ComponentForm" component={ComponentFormScreen} />
        <Stack.Screen name="CanvasNoteForm" component={CanvasNoteFormScreen} />
        <Stack.Screen name="WireForm" component={WireFormScreen} />
        <Stack.Screen name="ClearanceForm" component={ClearanceFormScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
        <Stack.Screen name="JoinSync" component={JoinSyncScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
