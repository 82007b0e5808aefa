import type {
  ApiKey,
  CreateApiKeyInput,
  CreatedApiKey,
} from '@dueback/domain/api/apiKeys';
import type {RejectedOnlineOrder} from '@dueback/domain/api/storefront';

import {api} from './api';
import {fetchAllPages} from './pagination';

const storefrontApi = api.injectEndpoints({
  endpoints: build => ({
    listApiKeys: build.query<ApiKey[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<ApiKey>({url: '/api-keys'}, queryApi),
      providesTags: ['ApiKey'],
    }),
    createApiKey: build.mutation<CreatedApiKey, CreateApiKeyInput>({
      query: body => ({url: '/api-keys', method: 'POST', body}),
      invalidatesTags: ['ApiKey'],
    }),
    revokeApiKey: build.mutation<null, string>({
      query: id => ({url: `/api-keys/${id}`, method: 'DELETE'}),
      invalidatesTags: ['ApiKey'],
    }),
    listRejectedOnlineOrders: build.query<RejectedOnlineOrder[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<RejectedOnlineOrder>(
          {url: '/rejected-online-orders'},
          queryApi,
        ),
      providesTags: ['RejectedOnlineOrder'],
    }),
  }),
});

export const {
  useListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useListRejectedOnlineOrdersQuery,
} = storefrontApi;
