// The exports of deviceHomeWidget.ios.ts and deviceHomeWidget.android.tsx, of which Metro bundles one.
import type { HomeWidget, WidgetTheme } from '../../homeWidget';

export const deviceHomeWidget: HomeWidget;

/** Lets the system draw the widget while the app is closed. An entry point must call it synchronously. */
export function registerWidgetTask(theme: WidgetTheme): void;
