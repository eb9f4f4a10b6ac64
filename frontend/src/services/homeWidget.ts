import type { WidgetContent } from '../domain/widgetContent';

/** The `name` of the widget in both widget plugins of app.json. */
export const WIDGET_NAME = 'ActiveProject';

export type WidgetColorScheme = 'light' | 'dark';

/** The widget is drawn outside the app's React tree, so it receives its theme as data. */
export interface WidgetTheme {
  colors: Record<WidgetColorScheme, { background: string; content: string; track: string }>;
  fontSizes: { title: number; label: number; caption: number };
  padding: number;
  gap: number;
  radius: number;
}

export interface WidgetProps {
  content: WidgetContent;
  theme: WidgetTheme;
}

export interface HomeWidget {
  /** Redraws every placed widget, and stores the content for widgets that are placed later. */
  update: (props: WidgetProps) => Promise<void>;
}
