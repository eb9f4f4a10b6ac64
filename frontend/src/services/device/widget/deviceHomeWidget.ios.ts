import { createWidget } from 'expo-widgets';

import { WIDGET_NAME, type HomeWidget } from '../../homeWidget';
import { IosWidget } from './IosWidget';

const widget = createWidget(WIDGET_NAME, IosWidget);

export const deviceHomeWidget: HomeWidget = { update: async (props) => widget.updateSnapshot(props) };

/** iOS needs no task: the widget extension draws the stored snapshot in its own process. */
export function registerWidgetTask(): void {}
