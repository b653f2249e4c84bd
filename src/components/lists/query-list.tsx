import {useMemo, type ReactNode} from 'react';
import {Skeleton} from '../feedback/skeleton';
import {DataTable, type DataTableProps} from './data-table';
import {List, type ListProps} from './list';
import {QueryView, type QueryState} from './query-view';

type ListData<Item> =
  readonly Item[] | {pages: readonly {items: readonly Item[]}[]};

/** A query of an array, or an infinite query whose pages have `items`. */
interface ListQuery<Item> extends QueryState<ListData<Item>> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(options: {cancelRefetch: boolean}): unknown;
}

type WithQuery<Props, Item> = Omit<
  Props,
  'items' | 'isLoadingMore' | 'onEndReached'
> & {query: ListQuery<Item>};

function useQueryItems<Item>(
  query: ListQuery<Item>,
  empty: ReactNode,
  columnCount?: number,
) {
  const {data, error} = query;
  // Stale or partial figures must not pass for complete ones after a failure.
  const items = useMemo(() => {
    if (error || !data) {
      return [];
    }
    return 'pages' in data ? data.pages.flatMap(page => page.items) : data;
  }, [data, error]);

  return {
    items,
    empty: (
      <QueryView
        query={query}
        skeleton={<Skeleton columnCount={columnCount} />}>
        {() => empty}
      </QueryView>
    ),
    isLoadingMore: query.isFetchingNextPage,
    onEndReached() {
      if (query.hasNextPage && !error) {
        query.fetchNextPage?.({cancelRefetch: false});
      }
    },
  };
}

/** A List with loading, error and empty states, which loads further pages. */
export function QueryList<Item>({
  query,
  empty,
  ...listProps
}: WithQuery<ListProps<Item>, Item>) {
  const itemProps = useQueryItems(query, empty, listProps.columnCount);
  return <List {...listProps} {...itemProps} />;
}

/** A DataTable with the states and paging of a QueryList. */
export function QueryTable<Row>({
  query,
  empty,
  ...tableProps
}: WithQuery<DataTableProps<Row>, Row>) {
  const itemProps = useQueryItems(query, empty);
  return <DataTable {...tableProps} {...itemProps} />;
}
