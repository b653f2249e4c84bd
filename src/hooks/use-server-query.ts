import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '../context/runtime.context';
import type {ApiRequest, ApiResponse, CallableName} from '../models/api.model';
import {useOnForeground} from './use-on-foreground';
import {useSyncStatus} from './use-sync-status';

interface ServerQueryOptions {
  isEnabled?: boolean;
  staleTimeMs?: number;
}

/**
 * Reads from a Cloud Function. A stale result is read again when the screen
 * regains the focus, the app the foreground, or the phone its connection.
 */
export function useServerQuery<Name extends CallableName>(
  name: Name,
  request: ApiRequest<Name>,
  {isEnabled = true, staleTimeMs = 0}: ServerQueryOptions = {},
) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const {isOnline} = useSyncStatus();
  const query = useQuery<ApiResponse<Name>>({
    queryKey: [name, request],
    queryFn: () => runtime.callFunction(name, request),
    enabled: isEnabled && isFocused && isOnline,
    staleTime: staleTimeMs,
  });
  const shouldRefetch = query.isEnabled && query.isStale;
  useOnForeground(() => shouldRefetch && query.refetch());
  return query;
}
