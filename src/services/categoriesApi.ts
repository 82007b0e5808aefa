import type {Category} from '@dueback/domain/api/catalogue';

import {api} from './api';
import {fetchAllPages} from './pagination';

const categoriesApi = api.injectEndpoints({
  endpoints: build => ({
    /** Ordered by `sort`, then by name. */
    listCategories: build.query<Category[], void>({
      async queryFn(_argument, queryApi) {
        const result = await fetchAllPages<Category>(
          {url: '/categories'},
          queryApi,
        );
        result.data?.sort(
          (left, right) =>
            left.sort - right.sort || left.name.localeCompare(right.name),
        );
        return result;
      },
      providesTags: ['Category'],
    }),
  }),
});

export const {useListCategoriesQuery} = categoriesApi;
