import type { ComponentProps } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { galleryTheme } from '../../theme/galleryTheme';
import { useAppTheme } from '../../theme/themes';
import { LightStatusBar, Screen } from '../Screen';

/** A screen that is black in every theme. */
export function GalleryScreen(screenProps: ComponentProps<typeof Screen>) {
  const theme = useAppTheme();
  return (
    <ThemeProvider theme={theme.isGarage ? theme : galleryTheme}>
      <LightStatusBar />
      <Screen {...screenProps} />
    </ThemeProvider>
  );
}
