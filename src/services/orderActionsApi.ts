import type {
  CancelOrderInput,
  CheckinInput,
  ConfirmOrderInput,
  DamageFeeInput,
  EditOrderInput,
  LowerDepositInput,
  RefundInput,
  RepaymentInput,
  SwapInput,
  WriteOffInput,
} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';

import {api} from './api';
import {
  ORDER_MUTATION_OPTIONS,
  type OrderRequest,
  type VersionedOrderRequest,
} from './ordersApi';

const orderActionsApi = api.injectEndpoints({
  endpoints: build => ({
    editOrder: build.mutation<Order, OrderRequest & EditOrderInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}`,
        method: 'PATCH',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    setOrderNotes: build.mutation<Order, OrderRequest & Pick<Order, 'notes'>>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/notes`,
        method: 'PUT',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    confirmOrder: build.mutation<Order, OrderRequest & ConfirmOrderInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/confirm`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    handOverOrder: build.mutation<Order, VersionedOrderRequest>({
      query: ({orderId, orderVersion}) => ({
        url: `/orders/${orderId}/handover`,
        method: 'POST',
        isIdempotent: true,
        idempotencyScope: orderVersion,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    undoHandover: build.mutation<Order, VersionedOrderRequest>({
      query: ({orderId, orderVersion}) => ({
        url: `/orders/${orderId}/undo-handover`,
        method: 'POST',
        isIdempotent: true,
        idempotencyScope: orderVersion,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    swapUnits: build.mutation<Order, OrderRequest & SwapInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/swaps`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    checkInOrder: build.mutation<Order, VersionedOrderRequest & CheckinInput>({
      query: ({orderId, orderVersion, ...body}) => ({
        url: `/orders/${orderId}/checkin`,
        method: 'POST',
        body,
        isIdempotent: true,
        idempotencyScope: orderVersion,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    cancelOrder: build.mutation<Order, OrderRequest & CancelOrderInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/cancel`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    refundOrder: build.mutation<Order, OrderRequest & RefundInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/refunds`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    refundMoneyOwed: build.mutation<Order, VersionedOrderRequest>({
      query: ({orderId, orderVersion}) => ({
        url: `/orders/${orderId}/refund-owed`,
        method: 'POST',
        isIdempotent: true,
        idempotencyScope: orderVersion,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    recordRepayment: build.mutation<Order, OrderRequest & RepaymentInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/repayments`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    lowerDeposit: build.mutation<Order, OrderRequest & LowerDepositInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/lower-deposit`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    addDamageFee: build.mutation<Order, OrderRequest & DamageFeeInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/damage-fees`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    writeOffBalance: build.mutation<Order, OrderRequest & WriteOffInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/write-off`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
  }),
});

export const {
  useEditOrderMutation,
  useSetOrderNotesMutation,
  useConfirmOrderMutation,
  useHandOverOrderMutation,
  useUndoHandoverMutation,
  useSwapUnitsMutation,
  useCheckInOrderMutation,
  useCancelOrderMutation,
  useRefundOrderMutation,
  useRefundMoneyOwedMutation,
  useRecordRepaymentMutation,
  useLowerDepositMutation,
  useAddDamageFeeMutation,
  useWriteOffBalanceMutation,
} = orderActionsApi;
