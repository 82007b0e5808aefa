import type {
  CompletePaymentInput,
  CreatePaymentInput,
} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';

import {api} from './api';
import {ORDER_MUTATION_OPTIONS, type VersionedOrderRequest} from './ordersApi';

type PaymentRequest = {paymentId: string};

const paymentsApi = api.injectEndpoints({
  endpoints: build => ({
    createPayment: build.mutation<
      Order,
      VersionedOrderRequest & CreatePaymentInput
    >({
      query: ({orderVersion, ...body}) => ({
        url: '/payments',
        method: 'POST',
        body,
        isIdempotent: true,
        idempotencyScope: orderVersion,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    completePayment: build.mutation<
      Order,
      PaymentRequest & CompletePaymentInput
    >({
      query: ({paymentId, ...body}) => ({
        url: `/payments/${paymentId}/complete`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    cancelPayment: build.mutation<Order, PaymentRequest>({
      query: ({paymentId}) => ({
        url: `/payments/${paymentId}/cancel`,
        method: 'POST',
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    voidPayment: build.mutation<Order, PaymentRequest>({
      query: ({paymentId}) => ({
        url: `/payments/${paymentId}/void`,
        method: 'POST',
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
  }),
});

export const {
  useCreatePaymentMutation,
  useCompletePaymentMutation,
  useCancelPaymentMutation,
  useVoidPaymentMutation,
} = paymentsApi;
