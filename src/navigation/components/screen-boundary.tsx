import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useDevices} from '../../context/devices.context';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {CrashScreen} from '../../screens/startup/crash.screen';

function ScreenFallback({resetErrorBoundary}: FallbackProps) {
  const navigation = useAppNavigation();
  return (
    <CrashScreen
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    />
  );
}

function ScreenBoundary({children}: PropsWithChildren) {
  const {crashReporter} = useDevices();
  return (
    <ErrorBoundary
      FallbackComponent={ScreenFallback}
      onError={error => crashReporter.reportError(error, 'screen')}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: a render error replaces only its own screen. */
export function renderScreenBoundary({children}: {children: ReactElement}) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
