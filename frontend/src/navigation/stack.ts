import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from './routeTypes';

export const Stack = createNativeStackNavigator<RootStackParams>();

/** Forms are not native modals, which on iOS would cover the sheets and messages of the portal host. */
export const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;
