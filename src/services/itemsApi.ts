import type {Item} from '@dueback/domain/api/catalogue';

import {api} from './api';
import {fetchAllPages} from './pagination';

const itemsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every active item, with the tiers and stock of one location. */
    listLocationItems: build.query<Item[], {locationId: string}>({
      queryFn: (params, queryApi) =>
        fetchAllPages<Item>({url: '/items', params}, queryApi),
      providesTags: ['Item'],
    }),
  }),
});

export const {useListLocationItemsQuery} = itemsApi;
