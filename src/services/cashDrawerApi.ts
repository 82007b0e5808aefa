import type {
  CashCount,
  CashCountDetail,
  CashDrawer,
  CashMovement,
  CreateCashCountInput,
  CreateCashMovementInput,
} from '@dueback/domain/api/cashDrawer';
import type {Page} from '@dueback/domain/api/pagination';

import {api} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

const cashDrawerApi = api.injectEndpoints({
  endpoints: build => ({
    getCashDrawer: build.query<CashDrawer, {locationId: string}>({
      query: params => ({url: '/cash-drawer', params}),
      providesTags: ['CashDrawer'],
    }),
    listCashCounts: build.infiniteQuery<
      Page<CashCount>,
      {locationId: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/cash-counts', params})),
      providesTags: ['CashDrawer'],
    }),
    getCashCount: build.query<CashCountDetail, string>({
      query: id => ({url: `/cash-counts/${id}`}),
    }),
    createCashMovement: build.mutation<CashMovement, CreateCashMovementInput>({
      query: body => ({
        url: '/cash-movements',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ['CashDrawer'],
    }),
    createCashCount: build.mutation<CashCountDetail, CreateCashCountInput>({
      query: body => ({
        url: '/cash-counts',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ['CashDrawer'],
    }),
  }),
});

export const {
  useGetCashDrawerQuery,
  useListCashCountsInfiniteQuery,
  useGetCashCountQuery,
  useCreateCashMovementMutation,
  useCreateCashCountMutation,
} = cashDrawerApi;
