import {ApiError} from '@dueback/domain/api/errors';
import type {OrderSummary} from '@dueback/domain/api/orders';

import {useActiveLocation} from '../../hooks/sessionHooks';
import {useAppDispatch} from '../../hooks/storeHooks';
import {ordersApi} from '../../services/ordersApi';

/** Returns a function that loads an order of the active location, or rejects with `not_found`. */
export function useFindOrderByNumber(): (
  orderNumber: string,
) => Promise<OrderSummary> {
  const dispatch = useAppDispatch();
  const location = useActiveLocation();
  return async function findOrderByNumber(orderNumber) {
    const {pages} = await dispatch(
      ordersApi.endpoints.listOrders.initiate(
        {locationId: location.id, search: `#${orderNumber}`},
        {subscribe: false, forceRefetch: true},
      ),
    ).unwrap();
    const order = pages[0]?.data.find(({number}) => number === orderNumber);
    if (!order) {
      throw new ApiError(
        'not_found',
        `No order #${orderNumber} at ${location.name}.`,
      );
    }
    return order;
  };
}
