import type {Page} from '@dueback/domain/api/pagination';
import {type ReactElement, useMemo} from 'react';

import {List, type ListProps} from './List';
import type {QueryStatus} from './QueryState';
import {SkeletonList} from './Skeleton';

/** The part of an infinite query hook's result that a list needs. */
export interface PagedQueryResult<Item> extends QueryStatus {
  data?: {pages: Page<Item>[]};
  currentData?: {pages: Page<Item>[]};
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** Returns the loaded items. While a new argument loads, the previous items remain, so that typing a search does not flash. */
export function usePagedItems<Item>(
  query: PagedQueryResult<Item>,
): Item[] | undefined {
  const data = query.currentData ?? (query.isFetching ? query.data : undefined);
  return useMemo(() => data?.pages.flatMap(page => page.data), [data]);
}

interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  'items' | 'query' | 'getKey' | 'footer' | 'onEndReached'
> {
  query: PagedQueryResult<Item>;
  /** Shown until the query has data for its current argument, such as a page persisted for offline use. */
  fallbackItems?: readonly Item[];
}

function getId({id}: {id: string}): string {
  return id;
}

export function PagedList<Item extends {id: string}>({
  query,
  fallbackItems,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const loadedItems = usePagedItems(query);
  // The previous argument's empty result does not apply to the current one.
  const previousItems = loadedItems?.length ? loadedItems : undefined;

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <List
      {...listProps}
      query={query}
      items={query.currentData ? loadedItems : (fallbackItems ?? previousItems)}
      getKey={getId}
      onEndReached={handleEndReached}
      footer={query.isFetchingNextPage && <SkeletonList rowCount={1} />}
    />
  );
}
