import type {Page} from '@dueback/domain/api/pagination';
import type {
  DepositReportRow,
  EmployeeReportRow,
  HeldDepositRow,
  ItemReportQuery,
  ItemReportRow,
  LedgerRow,
  PaymentReportRow,
  Report,
  ReportQuery,
  SalesReportQuery,
  SalesReportRow,
  TaxReportRow,
} from '@dueback/domain/api/reports';

import {api} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getSalesReport: build.query<Report<SalesReportRow>, SalesReportQuery>({
      query: params => ({url: '/reports', params}),
      providesTags: ['Report'],
    }),
    getItemReport: build.query<Report<ItemReportRow>, ItemReportQuery>({
      query: params => ({url: '/reports/items', params}),
      providesTags: ['Report', 'Item', 'Category'],
    }),
    getTaxReport: build.query<Report<TaxReportRow>, ReportQuery>({
      query: params => ({url: '/reports/tax', params}),
      providesTags: ['Report'],
    }),
    getPaymentReport: build.query<Report<PaymentReportRow>, ReportQuery>({
      query: params => ({url: '/reports/payments', params}),
      providesTags: ['Report'],
    }),
    getDepositReport: build.query<Report<DepositReportRow>, ReportQuery>({
      query: params => ({url: '/reports/deposits', params}),
      providesTags: ['Report'],
    }),
    getEmployeeReport: build.query<Report<EmployeeReportRow>, ReportQuery>({
      query: params => ({url: '/reports/employees', params}),
      providesTags: ['Report'],
    }),
    listCommissionEntries: build.infiniteQuery<
      Page<LedgerRow>,
      ReportQuery & {affiliateId?: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/reports/commissions', params})),
      providesTags: ['Report'],
    }),
    listHeldDeposits: build.infiniteQuery<
      Page<HeldDepositRow>,
      {locationId: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/reports/held-deposits', params})),
      providesTags: ['Report'],
    }),
  }),
});

export const {
  useGetDepositReportQuery,
  useGetEmployeeReportQuery,
  useGetItemReportQuery,
  useGetPaymentReportQuery,
  useGetSalesReportQuery,
  useGetTaxReportQuery,
  useListCommissionEntriesInfiniteQuery,
  useListHeldDepositsInfiniteQuery,
} = reportsApi;
