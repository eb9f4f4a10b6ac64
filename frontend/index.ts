import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerWidgetTask } from './src/services/device/widget/deviceHomeWidget';
import { widgetTheme } from './src/theme/widgetTheme';

void preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
registerWidgetTask(widgetTheme);
