import { AddDeviceScreen } from '../../screens/sync/AddDeviceScreen';
import { JoinSyncScreen } from '../../screens/sync/JoinSyncScreen';
import { PairingScanScreen } from '../../screens/sync/PairingScanScreen';
import { RejectedRecordsScreen } from '../../screens/sync/RejectedRecordsScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const syncRoutes = (
  <>
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="JoinSync" component={JoinSyncScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PairingScan" component={PairingScanScreen} />
    <Stack.Screen name="RejectedRecords" component={RejectedRecordsScreen} />
  </>
);
