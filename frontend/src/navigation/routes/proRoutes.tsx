import { ProScreen } from '../../screens/pro/ProScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const proRoutes = <Stack.Screen name="Pro" component={ProScreen} options={FORM_OPTIONS} />;
