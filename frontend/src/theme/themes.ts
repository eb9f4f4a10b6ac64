// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme; importing either bundles the whole library.
import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import {
  garageSizes,
  garageTypography,
  radii,
  shadows,
  spacing,
  standardSizes,
  standardTypography,
  type Sizes,
  type Typography,
} from './metrics';
import { darkPalette, garagePalette, lightPalette, type Palette } from './palettes';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  /** True in garage mode, where shared components also switch to one-column layouts. */
  isGarage: boolean;
  typography: Typography;
  sizes: Sizes;
  spacing: typeof spacing;
  radii: typeof radii;
  shadows: typeof shadows;
}

function createTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
  const { surface } = palette;
  const elevation = {
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...palette, onBackground: palette.onSurface, elevation },
    isGarage: false,
    typography: standardTypography,
    sizes: standardSizes,
    spacing,
    radii,
    shadows,
  };
}

export const lightTheme = createTheme(lightPalette, { dark: false });
export const darkTheme = createTheme(darkPalette, { dark: true });
export const garageTheme: AppTheme = {
  ...createTheme(garagePalette, { dark: true }),
  isGarage: true,
  typography: garageTypography,
  sizes: garageSizes,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
