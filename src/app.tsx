import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from './core/services';
import { ServicesContext } from './core/services/services.context';
import { selectSettings } from './modules/settings/store/settings.selector';
import { AppNavigator } from './navigation/app.navigator';
import type { Runtime } from './runtime';
import { CrashFallback, ToastHost } from './shared/components';
import { ThemeContext, themes } from './shared/theme';
import { useAppSelector } from './store/hooks';
import { RuntimeContext } from './store/runtime.context';

interface AppProps {
  runtime: Runtime;
  services: Services;
}

export function App({ runtime, services }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={runtime.i18n}>
              <AppShell>
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <AppNavigator />
                </ErrorBoundary>
              </AppShell>
            </I18nextProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}

/** Provides the theme, gestures, safe area, keyboard handling and toasts. */
function AppShell({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar
              barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
            />
            {children}
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
