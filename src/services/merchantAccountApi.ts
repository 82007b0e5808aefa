import type {
  MerchantAccountInput,
  MerchantAccountStatus,
} from '@dueback/domain/api/merchantAccount';

import {api} from './api';

const merchantAccountApi = api.injectEndpoints({
  endpoints: build => ({
    connectMerchantAccount: build.mutation<
      MerchantAccountStatus,
      MerchantAccountInput
    >({
      query: body => ({url: '/merchant-account', method: 'PUT', body}),
      invalidatesTags: ['MerchantAccount', 'Profile', 'Reader'],
    }),
  }),
});

export const {useConnectMerchantAccountMutation} = merchantAccountApi;
