import type {
  Business,
  UpdateBusinessInput,
} from '@dueback/domain/api/businesses';

import {api} from './api';

const businessApi = api.injectEndpoints({
  endpoints: build => ({
    updateBusiness: build.mutation<Business, UpdateBusinessInput>({
      query: body => ({url: '/business', method: 'PATCH', body}),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {useUpdateBusinessMutation} = businessApi;
