import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { FatalErrorScreen } from '@/components/startup/FatalErrorScreen';
import { StartupGate } from '@/components/startup/StartupGate';
import type { AppDependencies } from '@/dependencies/appDependencies';
import { DependenciesContext } from '@/dependencies/DependenciesContext';
import { paperTheme } from '@/design/paperTheme';
import { colorTokens } from '@/design/tokens';
import { i18n } from '@/i18n';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and only a write makes it stale.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A finished mutation would otherwise keep its input, such as a whole backup, in memory.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DependenciesContext value={dependencies}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="dark" />
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <FatalErrorScreen cause="crash" onRetry={resetErrorBoundary} />
                  )}
                >
                  <StartupGate>{children}</StartupGate>
                </ErrorBoundary>
              </PaperProvider>
            </KeyboardProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colorTokens.background } });
