import {QueryClient, type Query} from '@tanstack/react-query';
import type {Topic} from '../storage/record-groups';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {topics: readonly Topic[]};
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

async function invalidateQuery(queryClient: QueryClient, query: Query) {
  // A read in flight may predate the change, and its result would clear the
  // invalidation. Cancelling it instead would starve it during a long pull.
  if (query.state.fetchStatus === 'fetching') {
    await Promise.allSettled([query.promise]);
  }
  await queryClient.invalidateQueries(
    {predicate: candidate => candidate === query},
    {cancelRefetch: false},
  );
}

/** Marks the queries of `changedTopics` stale, and refetches the enabled ones. */
export function invalidateTopics(
  queryClient: QueryClient,
  changedTopics: ReadonlySet<Topic>,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.topics.some(topic => changedTopics.has(topic))) {
      invalidateQuery(queryClient, query);
    }
  }
}
