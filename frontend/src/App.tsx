import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PreferencesProvider, ThemeProvider } from './components/PreferencesProvider';
import { DatabaseContext } from './hooks/useDatabase';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { FatalErrorScreen } from './screens/FatalErrorScreen';
import type { Services } from './services/services';

function AppContent() {
  const { startup, retryStartup } = useStartup();
  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') {
    return (
      <ThemeProvider isGarage={false}>
        <FatalErrorScreen title="Your records didn’t open" error={startup.error} onRetry={retryStartup} />
      </ThemeProvider>
    );
  }
  return (
    <DatabaseContext value={startup.database}>
      <QueryClientProvider client={startup.queryClient}>
        <PreferencesProvider>
          <ErrorBoundary
            fallbackRender={({ error, resetErrorBoundary }) => (
              <FatalErrorScreen title="Something went wrong" error={error} onRetry={resetErrorBoundary} />
            )}
          >
            <AppNavigation />
          </ErrorBoundary>
        </PreferencesProvider>
      </QueryClientProvider>
    </DatabaseContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
