import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { BackgroundTasks } from '../components/BackgroundTasks';
import { MessageBar } from '../components/MessageBar';
import { SheetHost } from '../components/SheetHost';
import { useAppTheme } from '../theme/themes';
import { DeepLinkHandler } from './DeepLinkHandler';
import { RootStack } from './RootStack';

export function AppNavigation() {
  const { colors, dark } = useAppTheme();
  const navigationTheme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* A host inside the container gives sheets access to navigation. */}
      <SheetHost>
        <RootStack />
      </SheetHost>
      <MessageBar />
      <BackgroundTasks />
      <DeepLinkHandler />
    </NavigationContainer>
  );
}
