import type {Category} from '@dueback/domain/api/catalogue';

import {api} from './api';
import {fetchAllPages} from './pagination';

export const categoriesApi = api.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<Category[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<Category>({url: '/categories'}, queryApi),
      providesTags: ['Category'],
    }),
  }),
});

export const {useListCategoriesQuery} = categoriesApi;
