import {QueryClientProvider} from '@tanstack/react-query';
import {useLayoutEffect, useState, type PropsWithChildren} from 'react';
import type {StoreContext} from '../services/store-context';
import {createRequiredContext} from './required-context';
import {createQueryClient, invalidateTopics} from './store-queries';
import {createTopicVersions, type TopicVersions} from './topic-versions';

const [ContextProvider, useStoreContext] =
  createRequiredContext<StoreContext>('StoreProvider');
const [VersionsProvider, useTopicVersions] =
  createRequiredContext<TopicVersions>('StoreProvider');

export {useStoreContext, useTopicVersions};

/** Provides `context` with a query cache of its own, which unmounting clears. */
export function StoreProvider({
  context,
  children,
}: PropsWithChildren<{context: StoreContext}>) {
  const [queryClient] = useState(createQueryClient);
  const [versions] = useState(createTopicVersions);

  useLayoutEffect(() => {
    const unsubscribe = context.view.subscribe(changedTopics => {
      versions.incrementVersions(changedTopics);
      invalidateTopics(queryClient, changedTopics);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [context.view, queryClient, versions]);

  return (
    <ContextProvider value={context}>
      <VersionsProvider value={versions}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </VersionsProvider>
    </ContextProvider>
  );
}
