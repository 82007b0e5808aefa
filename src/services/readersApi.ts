import type {Location} from '@dueback/domain/api/locations';
import type {Order} from '@dueback/domain/api/orders';
import type {
  PairReaderInput,
  ReaderStatus,
  SettleOutcomeInput,
  TestReaderInput,
} from '@dueback/domain/api/readers';

import {api} from './api';
import {ORDER_MUTATION_OPTIONS} from './ordersApi';

const readersApi = api.injectEndpoints({
  endpoints: build => ({
    getReaderStatus: build.query<ReaderStatus, {locationId: string}>({
      query: params => ({url: '/readers/status', params}),
      providesTags: ['Reader', 'Location'],
      keepUnusedDataFor: 0,
    }),
    testReader: build.mutation<ReaderStatus, TestReaderInput>({
      query: body => ({url: '/readers/test', method: 'POST', body}),
    }),
    pairReader: build.mutation<
      Location,
      PairReaderInput & {locationId: string}
    >({
      query: ({locationId, ...body}) => ({
        url: `/locations/${locationId}/reader`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Location'],
    }),
    settleOutcome: build.mutation<
      Order,
      SettleOutcomeInput & {paymentId: string}
    >({
      query: ({paymentId, ...body}) => ({
        url: `/payments/${paymentId}/settle`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
  }),
});

export const {
  useGetReaderStatusQuery,
  useTestReaderMutation,
  usePairReaderMutation,
  useSettleOutcomeMutation,
} = readersApi;
