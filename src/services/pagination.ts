import type {Page} from '@dueback/domain/api/pagination';
import {MAX_PAGE_SIZE} from '@dueback/domain/limits';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';

import {type QueryResult, runQuery} from './baseQuery';
import {type ApiRequest, sendRequest} from './sendRequest';

export type PageCursor = string | null;

interface PagedQuery<Argument> {
  infiniteQueryOptions: {
    initialPageParam: PageCursor;
    getNextPageParam(lastPage: Page<unknown>): PageCursor;
  };
  query(page: {queryArg: Argument; pageParam: PageCursor}): ApiRequest;
}

/** Returns the options of `build.infiniteQuery` for a cursor-paged route. */
export function createPagedQuery<Argument>(
  createRequest: (argument: Argument) => ApiRequest,
): PagedQuery<Argument> {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({queryArg, pageParam}) {
      const request = createRequest(queryArg);
      return {...request, params: {...request.params, cursor: pageParam}};
    },
  };
}

/** Loads every page of a cursor-paged route, for a `queryFn`. */
export function fetchAllPages<Resource>(
  request: ApiRequest,
  queryApi: BaseQueryApi,
): Promise<QueryResult<Resource[]>> {
  return runQuery(queryApi, async services => {
    const resources: Resource[] = [];
    let cursor: PageCursor = null;
    do {
      const params: object = {...request.params, limit: MAX_PAGE_SIZE, cursor};
      const response = await sendRequest(services, {...request, params});
      const page: Page<Resource> = response.data;
      resources.push(...page.data);
      cursor = page.nextCursor;
    } while (cursor);
    return resources;
  });
}
