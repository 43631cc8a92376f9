import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '../api/createQueryClient';
import { ToastHost } from '../components';
import { loadPlanStations } from '../features/plan/planStore';
import { PreferencesProvider } from '../features/settings/PreferencesProvider';
import { loadSettings } from '../features/settings/settingsStore';
import { NowProvider, ServicesContext, type Services } from '../services';
import { ErrorScreen } from './ErrorScreen';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services));
  const [isReady, setIsReady] = useState(false);

  // The first paint waits for these two small values only. The splash screen stays until then.
  useEffect(() => {
    void Promise.all([loadSettings(), loadPlanStations()]).then(() => setIsReady(true));
  }, []);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={services.reportError}
              onReset={() => queryClient.clear()}
            >
              <QueryClientProvider client={queryClient}>
                <NowProvider>
                  <RootNavigator />
                </NowProvider>
              </QueryClientProvider>
            </ErrorBoundary>
            <ToastHost />
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
