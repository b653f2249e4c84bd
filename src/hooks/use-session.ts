import {useSyncExternalStore} from 'react';
import {useRuntime} from '../context/runtime.context';
import type {SessionSnapshot} from '../services/session/session.types';

/** `select` must return a primitive or a part of the snapshot, not a new object. */
export function useSession<Value>(
  select: (session: SessionSnapshot) => Value,
): Value {
  const runtime = useRuntime();
  return useSyncExternalStore(runtime.subscribe, () =>
    select(runtime.getSnapshot()),
  );
}

/** False while a new phone still downloads history, so stock and totals are partial. */
export function useIsHistoryLoaded(): boolean {
  return useSession(session => session.activeStore?.load.phase === 'complete');
}

/** Returns the progress of the active store's load phase, from 0 to 1. */
export function useLoadProgress(): number {
  const load = useSession(session => session.activeStore?.load);
  return load?.phase === 'complete' ? 1 : (load?.progress ?? 0);
}
