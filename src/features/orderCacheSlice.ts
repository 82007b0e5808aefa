import type {Order, OrderSummary} from '@dueback/domain/api/orders';
import {createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {customersApi} from '../services/customersApi';
import {type OrderListFilter, ordersApi} from '../services/ordersApi';

/** Every list of three locations. */
const MAX_PAGE_COUNT = 21;
const MAX_ORDER_COUNT = 30;

interface CachedPage {
  id: string;
  orders: OrderSummary[];
}

/** The orders that are cached for offline use. Both arrays start with the most recently changed entry. */
interface OrderCacheState {
  firstPages: CachedPage[];
  orders: Order[];
}

const initialState: OrderCacheState = {firstPages: [], orders: []};

/** Returns undefined for a search, whose results are not cached. */
function getPageId(filter: OrderListFilter): string | undefined {
  return filter.search || filter.itemId
    ? undefined
    : `${filter.locationId}:${filter.statusFilter}`;
}

/** Returns `entries` itself when it already holds an equal entry, so that polling writes nothing to storage. */
function upsertEntry<Entry extends {id: string}>(
  entries: Entry[],
  entry: Entry,
  maxCount: number,
): Entry[] {
  const previousEntry = entries.find(({id}) => id === entry.id);
  if (copyWithStructuralSharing(previousEntry, entry) === previousEntry) {
    return entries;
  }
  return [entry, ...entries.filter(({id}) => id !== entry.id)].slice(
    0,
    maxCount,
  );
}

export const orderCacheSlice = createSlice({
  name: 'orderCache',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      // Cached orders contain the erased customer's personal data.
      .addMatcher(
        customersApi.endpoints.eraseCustomer.matchFulfilled,
        state => ({...state, ...initialState}),
      )
      .addMatcher(
        ordersApi.endpoints.getOrder.matchFulfilled,
        (state, {payload}) => {
          state.orders = upsertEntry(
            original(state.orders) ?? [],
            payload,
            MAX_ORDER_COUNT,
          );
        },
      )
      .addMatcher(
        ordersApi.endpoints.listOrders.matchFulfilled,
        (state, {payload, meta}) => {
          const id = getPageId(meta.arg.originalArgs);
          const orders = payload.pages[0]?.data;
          if (id && orders) {
            state.firstPages = upsertEntry(
              original(state.firstPages) ?? [],
              {id, orders},
              MAX_PAGE_COUNT,
            );
          }
        },
      ),
  selectors: {
    selectCachedOrder: (state, orderId: string) =>
      state.orders.find(({id}) => id === orderId),
    selectCachedFirstPage: (state, filter: OrderListFilter) =>
      state.firstPages.find(({id}) => id === getPageId(filter))?.orders,
  },
});

export const {selectCachedOrder, selectCachedFirstPage} =
  orderCacheSlice.selectors;
