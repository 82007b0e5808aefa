import type {ReactNode} from 'react';

import {ErrorState} from './EmptyState';
import {SkeletonList} from './Skeleton';

/** The part of an RTK Query hook's result that describes its request. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus & {currentData?: Data};
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the data of the query's current argument, or else its loading, error or offline state. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
