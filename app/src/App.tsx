import { createApiClient } from '@fairsies/contract';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './components/Common';
import { AppContext, type AppServices } from './context/AppContext';
import RootNavigator from './navigation/RootNavigator';
import { createDeviceStore, monitorDevice } from './services/deviceMonitor';
import { createSessionStore } from './stores/sessionStore';
import type { Adapters } from './types/adapters';

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export default function App({ adapters, apiUrl }: AppProps) {
  const [deviceStore] = useState(createDeviceStore);
  const [services] = useState<AppServices>(() => ({
    adapters,
    publicApi: createApiClient({ baseUrl: apiUrl }),
    sessionStore: createSessionStore({ apiUrl, adapters, deviceStore }),
  }));

  useEffect(() => monitorDevice(deviceStore), [deviceStore]);
  useEffect(() => void services.sessionStore.getState().restoreSession(), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary onError={(error) => adapters.crashReporter.reportError(error)}>
          <AppContext value={services}>
            <RootNavigator />
          </AppContext>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
