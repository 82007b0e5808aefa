import type {Page} from '@dueback/domain/api/pagination';
import type {
  CreateDowntimeInput,
  CreateTransferInput,
  Downtime,
  DowntimeListQuery,
  LocationStock,
  ResolveDowntimeInput,
  Transfer,
} from '@dueback/domain/api/stockChanges';

import {api, ORDER_CHANGE_TAGS} from './api';
import {ITEM_CHANGE_TAGS} from './catalogueAdminApi';
import {createPagedQuery, type PageCursor} from './pagination';

const stockChangesApi = api.injectEndpoints({
  endpoints: build => ({
    listLocationStock: build.query<{data: LocationStock[]}, string>({
      query: itemId => ({url: `/items/${itemId}/stock`}),
      providesTags: ['Availability'],
    }),
    listTransfers: build.infiniteQuery<Page<Transfer>, void, PageCursor>({
      ...createPagedQuery<void>(() => ({url: '/transfers'})),
      providesTags: ['Transfer'],
    }),
    createTransfer: build.mutation<Transfer, CreateTransferInput>({
      query: body => ({
        url: '/transfers',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ['Transfer', ...ITEM_CHANGE_TAGS],
    }),
    listDowntimes: build.infiniteQuery<
      Page<Downtime>,
      Pick<DowntimeListQuery, 'locationId' | 'status'>,
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/downtimes', params})),
      providesTags: ['Downtime'],
    }),
    createDowntime: build.mutation<Downtime, CreateDowntimeInput>({
      query: body => ({
        url: '/downtimes',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ORDER_CHANGE_TAGS,
    }),
    resolveDowntime: build.mutation<
      Downtime,
      {id: string} & ResolveDowntimeInput
    >({
      query: ({id, ...body}) => ({
        url: `/downtimes/${id}/resolve`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      invalidatesTags: ITEM_CHANGE_TAGS,
    }),
  }),
});

export const {
  useCreateDowntimeMutation,
  useCreateTransferMutation,
  useListDowntimesInfiniteQuery,
  useListLocationStockQuery,
  useListTransfersInfiniteQuery,
  useResolveDowntimeMutation,
} = stockChangesApi;
