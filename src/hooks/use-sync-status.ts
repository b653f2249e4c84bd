import {useSyncExternalStore} from 'react';
import {useRuntime} from '../context/runtime.context';
import type {SyncStatus} from '../services/sync-status.types';

export function useSyncStatus(): SyncStatus {
  const {sync} = useRuntime();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
