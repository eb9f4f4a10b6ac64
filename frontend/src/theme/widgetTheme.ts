import type { WidgetTheme } from '../services/homeWidget';
import { radii, spacing, standardTypography } from './metrics';
import { darkPalette, lightPalette, type Palette } from './palettes';

function getHeaderColors({ header, onHeader, headerContainer }: Palette) {
  return { background: header, content: onHeader, track: headerContainer };
}

export const widgetTheme: WidgetTheme = {
  colors: { light: getHeaderColors(lightPalette), dark: getHeaderColors(darkPalette) },
  fontSizes: {
    title: standardTypography.section.fontSize,
    label: standardTypography.row.fontSize,
    caption: standardTypography.caption.fontSize,
  },
  padding: spacing.large,
  gap: spacing.tiny,
  radius: radii.sheet,
};
