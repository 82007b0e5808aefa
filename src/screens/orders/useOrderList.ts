import type {OrderSummary} from '@dueback/domain/api/orders';
import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {PagedQueryResult} from '../../components/PagedList';
import {selectCachedFirstPage} from '../../features/orderCacheSlice';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  type OrderListFilter,
  useListOrdersInfiniteQuery,
} from '../../services/ordersApi';

/** An order becomes overdue by the clock alone, which raises no event. */
export const OVERDUE_POLLING_OPTIONS = {
  pollingInterval: MINUTE_MS,
  skipPollingIfUnfocused: true,
};

interface OrderList {
  query: PagedQueryResult<OrderSummary>;
  fallbackItems: OrderSummary[] | undefined;
}

/** Returns the data props of a `PagedList` of the active location's orders. */
export function useOrderList(
  filter: Omit<OrderListFilter, 'locationId'>,
): OrderList {
  const locationFilter = {...filter, locationId: useActiveLocation().id};
  return {
    query: useListOrdersInfiniteQuery(locationFilter, OVERDUE_POLLING_OPTIONS),
    fallbackItems: useAppSelector(state =>
      selectCachedFirstPage(state, locationFilter),
    ),
  };
}
