import { BoxDetailScreen } from '../../screens/boxes/BoxDetailScreen';
import { BoxLabelsScreen } from '../../screens/boxes/BoxLabelsScreen';
import { BoxScanScreen } from '../../screens/boxes/BoxScanScreen';
import { Stack } from '../stack';

export const boxRoutes = (
  <>
    <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
    <Stack.Screen name="BoxLabels" component={BoxLabelsScreen} />
    <Stack.Screen name="BoxScan" component={BoxScanScreen} />
  </>
);
