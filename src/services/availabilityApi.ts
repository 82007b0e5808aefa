import type {
  AvailabilityQuery,
  ItemAvailability,
} from '@dueback/domain/api/catalogue';

import {api} from './api';

export type AvailableUnitsByItem = Record<string, number>;

const availabilityApi = api.injectEndpoints({
  endpoints: build => ({
    getAvailability: build.query<AvailableUnitsByItem, AvailabilityQuery>({
      query: params => ({url: '/availability', params}),
      transformResponse: ({data}: {data: ItemAvailability[]}) =>
        Object.fromEntries(
          data.map(({itemId, availableUnits}) => [itemId, availableUnits]),
        ),
      providesTags: ['Availability'],
    }),
  }),
});

export const {useGetAvailabilityQuery} = availabilityApi;
