import { type ReactNode, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './components/toast/ToastHost';
import { AppContext, type AppDependencies } from './hooks/useAppContext';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/error/ErrorScreen';
import { ColorSchemeContext } from './theme';

export function App({ store, services }: AppDependencies): ReactNode {
  const dependencies = useMemo(() => ({ store, services }), [store, services]);
  const appearance = useStore(store.preferences.state, state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    services.systemUi.setAppearance(appearance);
  }, [services, appearance]);

  return (
    <AppContext value={dependencies}>
      <ColorSchemeContext value={colorScheme}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ColorSchemeContext>
    </AppContext>
  );
}
