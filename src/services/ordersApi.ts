import type {
  CheckinInput,
  CreateOrderInput,
} from '@dueback/domain/api/orderInputs';
import type {
  Order,
  OrderCounts,
  OrderListQuery,
  OrderSummary,
} from '@dueback/domain/api/orders';
import type {Page} from '@dueback/domain/api/pagination';
import type {CheckinPreview} from '@dueback/domain/orders/checkin';
import type {Dispatch} from '@reduxjs/toolkit';

import {api, ORDER_CHANGE_TAGS} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

export type OrderRequest = {orderId: string};
/**
 * For an action whose control disappears once the order shows its effect. An equal
 * request at a later `orderVersion` is a new action, even if the earlier reply was lost.
 */
export type VersionedOrderRequest = OrderRequest & {orderVersion: number};
export type OrderListFilter = Omit<OrderListQuery, 'limit' | 'cursor'>;

interface OrderMutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{data: Order}>;
}

/** Makes the order that a mutation returns visible at once, without waiting for a refetch. */
async function cacheReturnedOrder(
  _argument: unknown,
  {dispatch, queryFulfilled}: OrderMutationLifecycle,
): Promise<void> {
  // The mutation's caller reports a failure.
  const result = await queryFulfilled.catch(() => undefined);
  if (result) {
    dispatch(
      ordersApi.util.upsertQueryEntries([
        {endpointName: 'getOrder', arg: result.data.id, value: result.data},
      ]),
    );
  }
}

export const ORDER_MUTATION_OPTIONS = {
  onQueryStarted: cacheReturnedOrder,
  invalidatesTags: ORDER_CHANGE_TAGS,
};

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<
      Page<OrderSummary>,
      OrderListFilter,
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/orders', params})),
      providesTags: ['Order'],
    }),
    getOrderCounts: build.query<OrderCounts, {locationId: string}>({
      query: params => ({url: '/orders/counts', params}),
      providesTags: ['Order'],
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({url: `/orders/${orderId}`}),
      providesTags: ['Order'],
    }),
    previewCheckin: build.query<
      CheckinPreview,
      VersionedOrderRequest & CheckinInput
    >({
      // `orderVersion` is part of the cache key, so a change to another order refetches nothing.
      query: ({orderId, orderVersion: _orderVersion, ...body}) => ({
        url: `/orders/${orderId}/checkin-preview`,
        method: 'POST',
        body,
      }),
      keepUnusedDataFor: 0,
    }),
    createOrder: build.mutation<Order, CreateOrderInput>({
      query: body => ({
        url: '/orders',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      onQueryStarted: cacheReturnedOrder,
    }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderCountsQuery,
  useGetOrderQuery,
  usePreviewCheckinQuery,
  useCreateOrderMutation,
} = ordersApi;
