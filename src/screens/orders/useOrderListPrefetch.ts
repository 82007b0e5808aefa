import type {OrderStatusFilter} from '@dueback/domain/api/orders';
import {ORDER_TABS} from '@dueback/domain/orders/listing';
import {MINUTE_MS} from '@dueback/domain/time/constants';
import {useEffect} from 'react';

import {useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useIsOffline} from '../../hooks/useIsOffline';
import {ordersApi} from '../../services/ordersApi';

const PREFETCH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_CACHE_AGE_SECONDS = 60;
const PREFETCHED_FILTERS: OrderStatusFilter[] = [...ORDER_TABS, 'returnable'];

/** Keeps the offline copy of every order list recent, including lists that nobody opens. */
export function useOrderListPrefetch(): void {
  const dispatch = useAppDispatch();
  const locationId = useOptionalActiveLocation()?.id;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!locationId || isOffline) {
      return undefined;
    }
    const prefetchLists = (): void =>
      PREFETCHED_FILTERS.forEach(statusFilter =>
        dispatch(
          ordersApi.endpoints.listOrders.initiate(
            {locationId, statusFilter},
            {subscribe: false, forceRefetch: MAX_CACHE_AGE_SECONDS},
          ),
        ),
      );
    prefetchLists();
    const timer = setInterval(prefetchLists, PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, locationId, isOffline]);
}
