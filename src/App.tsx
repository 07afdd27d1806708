import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { AppThemeProvider } from './screens/shared/AppThemeProvider';
import type { Services } from './services/Services';
import { createAppStore } from './services/store/createAppStore';
import { ServicesContext } from './services/store/hooks';
import { startApp } from './services/store/startApp';

export function App({ services }: { services: Services }): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const startPromise = startApp(store, services);
    startPromise.then(() => setIsStarted(true));
    return () => {
      startPromise.then((stopApp) => stopApp());
    };
  }, [store, services]);

  useEffect(() => {
    // Nothing can be done about a splash that fails to hide, so a rejection is discarded.
    if (isStarted) Promise.allSettled([services.splash.hide()]);
  }, [isStarted, services]);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppThemeProvider>
            <ToastProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ToastProvider>
          </AppThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
