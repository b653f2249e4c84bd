import {
  useCallback,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {NoticeHost} from './components';
import {DevicesProvider} from './context/devices.context';
import {FormatProvider, PHONE_FORMAT} from './context/format.context';
import {NoticeProvider} from './context/notice.context';
import {ThemeProvider} from './context/theme.context';
import type {Devices} from './devices/devices';
import {selectLanguage, selectThemeMode} from './features/session.slice';
import {useAppSelector} from './hooks/use-redux';
import {i18n} from './locales';
import {CrashScreen} from './screens/startup/crash.screen';
import {SplashScreen} from './screens/startup/splash.screen';
import {createReduxStore} from './store';

function PreferencesProvider({children}: PropsWithChildren) {
  const language = useAppSelector(selectLanguage);
  const themeMode = useAppSelector(selectThemeMode);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  // Metro evaluates an import at its first use, which must precede any `useTranslation`.
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={themeMode}>
        <FormatProvider {...PHONE_FORMAT}>{children}</FormatProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Everything that a screen needs before anyone has signed in. */
export function AppProviders({
  devices,
  children,
}: PropsWithChildren<{devices: Devices}>) {
  const [{store, persistor}] = useState(() => createReduxStore(devices));
  const reportError = useCallback(
    (error: unknown) => devices.crashReporter.reportError(error, 'screen'),
    [devices],
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DevicesProvider value={devices}>
          <ReduxProvider store={store}>
            <PreferencesProvider>
              <PersistGate persistor={persistor} loading={<SplashScreen />}>
                <NoticeProvider onUnexpectedError={reportError}>
                  <NoticeHost>
                    <ErrorBoundary
                      onError={reportError}
                      fallbackRender={({resetErrorBoundary}) => (
                        <CrashScreen onRetry={resetErrorBoundary} />
                      )}>
                      {children}
                    </ErrorBoundary>
                  </NoticeHost>
                </NoticeProvider>
              </PersistGate>
            </PreferencesProvider>
          </ReduxProvider>
        </DevicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
