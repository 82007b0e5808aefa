import type {Location} from '@dueback/domain/api/locations';

import {api} from './api';
import {fetchAllPages} from './pagination';

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<Location[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<Location>({url: '/locations'}, queryApi),
      providesTags: ['Location'],
    }),
  }),
});

export const {useListLocationsQuery} = locationsApi;
