import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import {
  CrashMessage,
  ErrorBoundary,
  LifecycleTasks,
  PreferencesProvider,
  SheetHost,
  showToast,
  ToastHost,
} from './src/components';
import { ServicesContext } from './src/hooks';
import { RootNavigator } from './src/navigation';
import { createPersistedStore } from './src/redux';
import { createHistoryStore } from './src/services/history';
import type { PlatformServices } from './src/types';

interface AppProps {
  services: PlatformServices;
}

function renderCrashMessage(retry: () => void): ReactElement {
  return <CrashMessage onRetry={retry} />;
}

export default function App({ services }: AppProps): ReactElement {
  const [servicesWithHistory] = useState(() => ({
    ...services,
    history: createHistoryStore(services.storage),
  }));
  const [{ store, persistor }] = useState(() =>
    createPersistedStore(services.storage, () =>
      showToast('error', 'toasts.settingNotSaved'),
    ),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={servicesWithHistory}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <PreferencesProvider>
                <ErrorBoundary renderFallback={renderCrashMessage}>
                  <SheetHost>
                    <RootNavigator />
                  </SheetHost>
                </ErrorBoundary>
                <ToastHost />
                <LifecycleTasks />
              </PreferencesProvider>
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
