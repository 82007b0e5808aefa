import type {
  CreateCustomerInput,
  Customer,
  CustomerMatchQuery,
  CustomerSummary,
  UpdateCustomerInput,
} from '@dueback/domain/api/customers';
import type {OrderSummary} from '@dueback/domain/api/orders';
import type {Page} from '@dueback/domain/api/pagination';

import {api, ORDER_CHANGE_TAGS} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

export const customersApi = api.injectEndpoints({
  endpoints: build => ({
    listCustomers: build.infiniteQuery<
      Page<Customer>,
      {search: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/customers', params})),
      providesTags: ['Customer'],
    }),
    findCustomerMatches: build.query<{data: Customer[]}, CustomerMatchQuery>({
      query: params => ({url: '/customers/matches', params}),
      keepUnusedDataFor: 0,
    }),
    getCustomer: build.query<Customer, string>({
      query: id => ({url: `/customers/${id}`}),
      providesTags: ['Customer'],
    }),
    getCustomerSummary: build.query<CustomerSummary, string>({
      query: id => ({url: `/customers/${id}/summary`}),
      providesTags: ['Order'],
    }),
    listCustomerOrders: build.infiniteQuery<
      Page<OrderSummary>,
      string,
      PageCursor
    >({
      ...createPagedQuery(id => ({url: `/customers/${id}/orders`})),
      providesTags: ['Order'],
    }),
    createCustomer: build.mutation<Customer, CreateCustomerInput>({
      query: body => ({
        url: '/customers',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ['Customer'],
    }),
    updateCustomer: build.mutation<
      Customer,
      {id: string} & UpdateCustomerInput
    >({
      query: ({id, ...body}) => ({
        url: `/customers/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ORDER_CHANGE_TAGS,
    }),
    eraseCustomer: build.mutation<void, string>({
      query: id => ({url: `/customers/${id}/erase`, method: 'POST'}),
      invalidatesTags: [...ORDER_CHANGE_TAGS, 'Agreement'],
    }),
  }),
});

export const {
  useListCustomersInfiniteQuery,
  useLazyFindCustomerMatchesQuery,
  useGetCustomerQuery,
  useGetCustomerSummaryQuery,
  useListCustomerOrdersInfiniteQuery,
  useCreateCustomerMutation,
  useUpdateCustomerMutation,
  useEraseCustomerMutation,
} = customersApi;
