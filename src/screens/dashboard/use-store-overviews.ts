import {useIsFocused} from '@react-navigation/native';
import {
  queryOptions,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useRuntime} from '../../context/runtime.context';
import type {DateSelection} from '../../domain/date-selection';
import {useSession} from '../../hooks/use-session';
import type {Membership} from '../../models/member.model';
import type {AppRuntime} from '../../services/session/session.types';
import {
  readStoreOverview,
  type StoreOverview,
} from '../../services/store-overview.service';
import type {StoreView} from '../../storage/store-view';

const PROGRESS_POLL_INTERVAL_MS = 500;
/** Each store has its own midnight, and one that is not active is pulled only when it is opened. */
const REFRESH_INTERVAL_MS = 30_000;

interface OverviewState {
  view: StoreView;
  /** Null until the store's whole history is on this phone. */
  overview: StoreOverview | null;
  progress: number;
}

export interface StoreOverviewQuery {
  membership: Membership;
  query: UseQueryResult<OverviewState>;
}

async function loadOverview(
  runtime: AppRuntime,
  storeId: string,
  dates: DateSelection,
): Promise<OverviewState> {
  const context = await runtime.openStore(storeId);
  const {view} = context;
  const load = runtime.getLoadState(storeId);
  return load.phase === 'complete'
    ? {view, overview: await readStoreOverview(context, dates), progress: 1}
    : {view, overview: null, progress: load.progress};
}

/** Reads every store that the person owns. Each store loads, or fails, by itself. */
export function useStoreOverviews(dates: DateSelection): StoreOverviewQuery[] {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const memberships = useSession(session => session.memberships).filter(
    ({role}) => role === 'owner',
  );
  const queries = useQueries({
    queries: memberships.map(({storeId}) =>
      queryOptions({
        queryKey: ['storeOverview', storeId, dates],
        queryFn: () => loadOverview(runtime, storeId, dates),
        enabled: isFocused,
        refetchInterval: ({state}) =>
          state.data?.overview === null
            ? PROGRESS_POLL_INTERVAL_MS
            : REFRESH_INTERVAL_MS,
      }),
    ),
  });
  return queries.map((query, index) => ({
    membership: memberships[index] as Membership,
    query,
  }));
}
