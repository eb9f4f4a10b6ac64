import { TaskFormScreen } from '../../screens/board/TaskFormScreen';
import { ClearanceFormScreen } from '../../screens/clearance/ClearanceFormScreen';
import { ReminderFormScreen } from '../../screens/reminders/ReminderFormScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const planningRoutes = (
  <Stack.Group screenOptions={FORM_OPTIONS}>
    <Stack.Screen name="ClearanceForm" component={ClearanceFormScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
    <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
  </Stack.Group>
);
