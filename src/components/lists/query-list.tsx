import type {ReactNode} from 'react';
import {Skeleton} from '../feedback/skeleton';
import {DataTable, type DataTableProps} from './data-table';
import {List, type ListProps} from './list';
import {QueryView, type QueryState} from './query-view';

/** A query of an array, or an infinite query whose pages are flattened. */
interface ListQuery<Item> extends QueryState<readonly Item[]> {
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
  return {
    // After a failure, stale or partial figures must not pass for complete ones.
    items: error || !data ? [] : data,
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
