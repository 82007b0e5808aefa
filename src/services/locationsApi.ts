import type {
  CreateLocationInput,
  ListedLocation,
  Location,
  UpdateLocationInput,
} from '@dueback/domain/api/locations';

import {api} from './api';
import {fetchAllPages} from './pagination';

const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<ListedLocation[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<ListedLocation>({url: '/locations'}, queryApi),
      providesTags: ['Location'],
    }),
    createLocation: build.mutation<Location, CreateLocationInput>({
      query: body => ({url: '/locations', method: 'POST', body}),
      invalidatesTags: ['Location'],
    }),
    updateLocation: build.mutation<
      Location,
      {id: string} & UpdateLocationInput
    >({
      query: ({id, ...body}) => ({
        url: `/locations/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Location', 'Reader'],
    }),
    deleteLocation: build.mutation<void, string>({
      query: id => ({url: `/locations/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Location', 'Item', 'User'],
    }),
  }),
});

export const {
  useCreateLocationMutation,
  useDeleteLocationMutation,
  useListLocationsQuery,
  useUpdateLocationMutation,
} = locationsApi;
