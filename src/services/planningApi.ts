import type {Order} from '@dueback/domain/api/orders';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  AlternativesQuery,
  CalendarCell,
  CalendarCellQuery,
  CalendarQuery,
  CalendarRow,
  ItemAlternatives,
  ShortageFixes,
  ShortageListQuery,
  ShortOrder,
  SubstitutionInput,
  Today,
} from '@dueback/domain/api/planning';

import {api} from './api';
import {ORDER_MUTATION_OPTIONS, type OrderRequest} from './ordersApi';
import {createPagedQuery, type PageCursor} from './pagination';

type AlternativesByItem = Record<string, ItemAlternatives>;

const planningApi = api.injectEndpoints({
  endpoints: build => ({
    getToday: build.query<Today, {locationId: string}>({
      query: params => ({url: '/today', params}),
      providesTags: ['Today'],
    }),
    listShortOrders: build.infiniteQuery<
      Page<ShortOrder>,
      Omit<ShortageListQuery, 'limit' | 'cursor'>,
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/shortages', params})),
      providesTags: ['Shortage'],
    }),
    getShortageFixes: build.query<
      ShortageFixes,
      OrderRequest & {itemId: string}
    >({
      query: ({orderId, ...params}) => ({
        url: `/orders/${orderId}/shortage-fixes`,
        params,
      }),
      providesTags: ['Shortage'],
      // No event reports a change at another location.
      keepUnusedDataFor: 0,
    }),
    substituteUnits: build.mutation<Order, OrderRequest & SubstitutionInput>({
      query: ({orderId, ...body}) => ({
        url: `/orders/${orderId}/substitutions`,
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      ...ORDER_MUTATION_OPTIONS,
    }),
    getAlternatives: build.query<AlternativesByItem, AlternativesQuery>({
      query: ({itemIds, ...params}) => ({
        url: '/availability/alternatives',
        params: {...params, itemIds: itemIds.join(',')},
      }),
      transformResponse: ({data}: {data: ItemAlternatives[]}) =>
        Object.fromEntries(
          data
            .filter(
              entry => entry.nextFreeAt || entry.otherLocations.length > 0,
            )
            .map(entry => [entry.itemId, entry]),
        ),
      providesTags: ['Availability'],
    }),
    listCalendarRows: build.infiniteQuery<
      Page<CalendarRow>,
      Omit<CalendarQuery, 'limit' | 'cursor'>,
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/calendar', params})),
      providesTags: ['Availability'],
    }),
    getCalendarCell: build.query<CalendarCell, CalendarCellQuery>({
      query: params => ({url: '/calendar/cell', params}),
      providesTags: ['Availability'],
    }),
  }),
});

export const {
  useGetAlternativesQuery,
  useGetCalendarCellQuery,
  useGetShortageFixesQuery,
  useGetTodayQuery,
  useListCalendarRowsInfiniteQuery,
  useListShortOrdersInfiniteQuery,
  useSubstituteUnitsMutation,
} = planningApi;
