import type { DiagramColors } from '../domain/wiring/drawing';
import type { AppTheme } from './themes';

export interface CanvasColors extends DiagramColors {
  grid: string;
  highlight: string;
  selectedPin: string;
}

/** The light theme's `outline` is too faint for a shape that has no shadow. */
const LIGHT_OUTLINE = '#C9CDD6';
const GARAGE_GRID = '#444444';
const HIGHLIGHT_ALPHA_HEX = '59';

export function getCanvasColors({ colors, dark, isGarage }: AppTheme): CanvasColors {
  const outline = dark ? colors.outline : LIGHT_OUTLINE;
  return {
    component: colors.surface,
    componentBorder: outline,
    title: colors.onSurface,
    pinText: colors.onSurfaceVariant,
    terminal: colors.primary,
    wireBorder: colors.onSurfaceVariant,
    note: colors.warningContainer,
    noteText: colors.warning,
    grid: isGarage ? GARAGE_GRID : outline,
    highlight: `${colors.primary}${HIGHLIGHT_ALPHA_HEX}`,
    selectedPin: colors.primary,
  };
}

/** The zoom at which a diagram's text has the size of the theme's text. */
export function getDefaultZoom({ isGarage }: AppTheme): number {
  return isGarage ? 1.5 : 1;
}
