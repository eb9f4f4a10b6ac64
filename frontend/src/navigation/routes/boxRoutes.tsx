import { BoxDetailScreen } from '../../screens/boxes/BoxDetailScreen';
import { BoxLabelsScreen } from '../../screens/boxes/BoxLabelsScreen';
import { BoxScanScreen } from '../../screens/boxes/BoxScanScreen';
import { ExportScreen } from '../../screens/export/ExportScreen';
import { ReportPreviewScreen } from '../../screens/export/ReportPreviewScreen';
import { Stack } from '../stack';

export const boxRoutes = (
  <>
    <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
    <Stack.Screen name="BoxLabels" component={BoxLabelsScreen} />
    <Stack.Screen name="BoxScan" component={BoxScanScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
  </>
);
