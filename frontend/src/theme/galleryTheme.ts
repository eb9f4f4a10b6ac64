import { darkTheme, type AppTheme } from './themes';

/** The theme of the photo viewer and Compare outside garage mode, whose own background is already black. */
export const galleryTheme: AppTheme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: darkTheme.colors.media, surface: '#0E0E12', outline: '#2A2A33' },
};
