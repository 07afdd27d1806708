import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorScreen } from './components/ErrorScreen';
import { ToastProvider } from './components/ToastProvider';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { AppThemeProvider } from './screens/shared/AppThemeProvider';
import type { Services } from './services/Services';
import { createAppStore } from './services/store/createAppStore';
import { ServicesContext } from './services/store/hooks';
import { startApp } from './services/store/startApp';

export function App({ services }: { services: Services }): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const [launchStatus, setLaunchStatus] = useState<'starting' | 'started' | 'failed'>('starting');

  useEffect(() => {
    const startPromise = startApp(store, services);
    startPromise.then(
      () => setLaunchStatus('started'),
      () => setLaunchStatus('failed'),
    );
    return () => {
      startPromise.then(
        (stopApp) => stopApp(),
        () => undefined,
      );
    };
  }, [store, services]);

  useEffect(() => {
    // Nothing can be done about a splash that fails to hide, so a rejection is discarded.
    if (launchStatus !== 'starting') Promise.allSettled([services.splash.hide()]);
  }, [launchStatus, services]);

  if (launchStatus === 'starting') return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppThemeProvider>
            <ToastProvider>
              <ErrorBoundary>
                {launchStatus === 'started' ? (
                  <RootNavigator />
                ) : (
                  <ErrorScreen
                    title="The app could not start"
                    message="Close it and open it again. Your saved data is still on this device."
                  />
                )}
              </ErrorBoundary>
            </ToastProvider>
          </AppThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
