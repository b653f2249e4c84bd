import {useEffect} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {RuntimeProvider} from '../context/runtime.context';
import type {AppRuntime} from '../services/session/session.types';
import {createSerialQueue} from '../utils/serial-queue';
import {SessionGate} from './session-gate';

// When Android recreates the activity, the app remounts in the same process.
// The new runtime must not read storage while the previous one still writes.
const enqueueLifecycle = createSerialQueue();

/** Runs `runtime` while mounted. */
export function RuntimeRoot({runtime}: {runtime: AppRuntime}) {
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    enqueueLifecycle(() => runtime.start()).catch(showBoundary);
    return () => {
      enqueueLifecycle(() => runtime.stop());
    };
  }, [runtime, showBoundary]);

  return (
    <RuntimeProvider value={runtime}>
      <SessionGate />
    </RuntimeProvider>
  );
}
