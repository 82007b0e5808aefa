import type {QueryStatus} from './QueryState';

/** Presents several queries as one, for a view that needs them all. Skipped queries are ignored. */
export function combineQueryStatuses(
  queries: readonly QueryStatus[],
): QueryStatus {
  const activeQueries = queries.filter(query => !query.isUninitialized);
  return {
    error: activeQueries.find(query => query.error)?.error,
    isFetching: activeQueries.some(query => query.isFetching),
    refetch: () => Promise.all(activeQueries.map(query => query.refetch())),
  };
}
