import type {ReactNode} from 'react';
import {ErrorState} from '../feedback/empty-state';
import {Skeleton} from '../feedback/skeleton';
import {ScrollScreen} from '../layout/screen';

/** The part of a react-query result that the kit reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with a retry, or the query's data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton count={4} />,
  children,
}: QueryViewProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}

/**
 * A QueryView whose `children` render a whole screen. A failed refetch leaves
 * that screen mounted, so a form keeps its input.
 */
export function QueryScreen<Data>(props: QueryViewProps<Data>) {
  if (props.query.data !== undefined) {
    return props.children(props.query.data);
  }
  return (
    <ScrollScreen>
      <QueryView {...props} />
    </ScrollScreen>
  );
}
