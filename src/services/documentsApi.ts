import type {
  DocumentKind,
  EmailDocumentInput,
  SignAgreementInput,
} from '@dueback/domain/api/documents';
import type {Order} from '@dueback/domain/api/orders';

import {api} from './api';
import {ORDER_MUTATION_OPTIONS, type OrderRequest} from './ordersApi';

const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    emailDocument: build.mutation<
      void,
      OrderRequest & EmailDocumentInput & {kind: DocumentKind}
    >({
      query: ({orderId, kind, ...body}) => ({
        url: `/orders/${orderId}/${kind}/email`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
    }),
    signAgreement: build.mutation<Order, OrderRequest & SignAgreementInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/agreement`,
        isIdempotent: true,
        method: 'POST',
        body,
      }),
      ...ORDER_MUTATION_OPTIONS,
      // After a refusal, this reloads the order and the terms that the customer must see again.
      invalidatesTags: ['Order', 'Profile'],
    }),
  }),
});

export const {useEmailDocumentMutation, useSignAgreementMutation} =
  documentsApi;
