import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { ImportPartsScreen } from '../../screens/spreadsheet/ImportPartsScreen';
import { Stack } from '../stack';

export const importRoutes = (
  <>
    <Stack.Screen name="ImportParts" component={ImportPartsScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
