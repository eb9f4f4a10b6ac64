import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createFormatters } from '../domain/formatters';
import { FormattersContext } from '../hooks/useFormatters';
import { useIsGarageMode } from '../hooks/useGarageMode';
import { useServices } from '../hooks/useServices';
import { useSetting } from '../store/settingsStore';
import { darkTheme, garageTheme, lightTheme } from '../theme/themes';

export function ThemeProvider({ isGarage, children }: { isGarage: boolean; children: ReactNode }) {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const theme = isGarage ? garageTheme : systemTheme;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}

/** Derives the theme and the formatters from the settings, so that no screen reads those switches. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { languageTag } = useServices().locale;
  const isGarage = useIsGarageMode();
  const hideMoney = useSetting('hideMoney');
  const weightUnit = useSetting('weightUnit');
  const currency = useSetting('currency');
  const formatters = useMemo(
    () => createFormatters(languageTag, { hideMoney, weightUnit, currency }),
    [languageTag, hideMoney, weightUnit, currency],
  );
  return (
    <FormattersContext value={formatters}>
      <ThemeProvider isGarage={isGarage}>{children}</ThemeProvider>
    </FormattersContext>
  );
}
