import {useNavigation} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useDevices} from '../context/devices.context';
import {useStoreContext} from '../context/store.context';
import type {Position} from '../models/common.model';
import type {StoreContext} from '../services/store-context';
import type {Page} from '../storage/read-page';
import type {Topic} from '../storage/record-groups';
import {AppError} from '../utils/app-error';

interface StoreQueryOptions {
  /** A name, followed by every value that `read` uses. */
  key: QueryKey;
  /** A change to one of these re-reads the query, once its screen has the focus. */
  topics: readonly Topic[];
  isEnabled?: boolean;
  /** Shows the last result while a new `key` is read, as for a search. */
  keepsPreviousData?: boolean;
}

/** The options and error reporting that every query of the store shares. */
export function useQuerySetup({
  key,
  topics,
  isEnabled = true,
  keepsPreviousData,
}: StoreQueryOptions) {
  const context = useStoreContext();
  const {crashReporter} = useDevices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  // `useIsFocused` would re-render the caller on every navigation to or from its screen.
  const refetchIfStale = useEffectEvent(() =>
    queryClient.refetchQueries(
      {
        queryKey: key,
        exact: true,
        predicate: ({state}) => state.isInvalidated || state.data === undefined,
      },
      {cancelRefetch: false},
    ),
  );
  useEffect(
    () => navigation.addListener('focus', () => refetchIfStale()),
    [navigation],
  );

  async function runRead<Data>(
    read: (context: StoreContext) => Data | Promise<Data>,
  ) {
    try {
      return await read(context);
    } catch (error) {
      if (!(error instanceof AppError)) {
        crashReporter.reportError(error, 'storage');
      }
      throw error;
    }
  }

  return {
    runRead,
    queryOptions: {
      queryKey: key,
      meta: {topics},
      staleTime: Infinity,
      enabled: () => isEnabled && navigation.isFocused(),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    },
  };
}

/** Reads from the store. `read` must return null, not undefined, for "none". */
export function useStoreQuery<Data extends NonNullable<unknown> | null>({
  read,
  ...options
}: StoreQueryOptions & {read(context: StoreContext): Data | Promise<Data>}) {
  const {runRead, queryOptions} = useQuerySetup(options);
  return useQuery<Data>({...queryOptions, queryFn: () => runRead(read)});
}

function joinPages<Row>({pages}: InfiniteData<Page<Row>, unknown>): Row[] {
  return pages.flatMap(page => page.rows);
}

/** Reads a paged list. Its `data` is the rows of the pages loaded so far. */
export function useStoreInfiniteQuery<Row>({
  read,
  ...options
}: StoreQueryOptions & {
  read(context: StoreContext, cursor: Position | null): Promise<Page<Row>>;
}) {
  const {runRead, queryOptions} = useQuerySetup(options);
  return useInfiniteQuery<Page<Row>, Error, Row[], QueryKey, Position | null>({
    ...queryOptions,
    queryFn: ({pageParam}) => runRead(context => read(context, pageParam)),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
  });
}
