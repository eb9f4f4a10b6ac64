import { registerWidgetTask } from '@fendertag/frontend/src/services/device/widget/deviceHomeWidget.android';
import { widgetTheme } from '@fendertag/frontend/src/theme/widgetTheme';

registerWidgetTask(widgetTheme);
