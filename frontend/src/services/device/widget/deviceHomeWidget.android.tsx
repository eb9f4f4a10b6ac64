import { Storage } from 'expo-sqlite/kv-store';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { EMPTY_WIDGET_CONTENT, type WidgetContent } from '../../../domain/widgetContent';
import { WIDGET_NAME, type HomeWidget, type WidgetProps, type WidgetTheme } from '../../homeWidget';
import { AndroidWidget } from './AndroidWidget';

/** The headless task reads this copy, so that it never opens or migrates the app's database. */
const CONTENT_KEY = 'widgetContent';

function renderColorSchemes(props: WidgetProps, { width, height }: WidgetInfo) {
  return {
    light: <AndroidWidget {...props} colorScheme="light" width={width} height={height} />,
    dark: <AndroidWidget {...props} colorScheme="dark" width={width} height={height} />,
  };
}

export const deviceHomeWidget: HomeWidget = {
  async update(props) {
    await Storage.setItem(CONTENT_KEY, JSON.stringify(props.content));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (info) => renderColorSchemes(props, info) });
  },
};

export function registerWidgetTask(theme: WidgetTheme): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await Storage.getItem(CONTENT_KEY);
    const content: WidgetContent = json === null ? EMPTY_WIDGET_CONTENT : JSON.parse(json);
    renderWidget(renderColorSchemes({ content, theme }, widgetInfo));
  });
}
