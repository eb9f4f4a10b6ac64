import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);

// Android starts the widget's headless task as soon as the entry has run, which is before an `import()` resolves.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (Platform.OS === 'android') require('./phone/widgetTask');
