import {useEffect} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {RuntimeProvider} from '../context/runtime.context';
import type {AppRuntime} from '../services/session/session.types';
import {SessionGate} from './session-gate';

/** Runs `runtime` while mounted. */
export function RuntimeRoot({runtime}: {runtime: AppRuntime}) {
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    runtime.start().catch(showBoundary);
    return () => {
      runtime.stop();
    };
  }, [runtime, showBoundary]);

  return (
    <RuntimeProvider value={runtime}>
      <SessionGate />
    </RuntimeProvider>
  );
}
