import type {Order} from '@dueback/domain/api/orders';
import {formatDateTime} from '@dueback/domain/time/format';

import {selectActiveLocation} from '../features/sessionSlice';
import {ordersApi} from '../services/ordersApi';
import {reportUnexpectedError} from '../services/reportUnexpectedError';
import type {AppThunk} from '../store';

/** Resolves to undefined when the request fails. */
export function fetchOrder(
  orderId: string,
): AppThunk<Promise<Order | undefined>> {
  return async dispatch => {
    const {data} = await dispatch(
      ordersApi.endpoints.getOrder.initiate(orderId, {subscribe: false}),
    );
    return data;
  };
}

/** The text names no customer, because a lock screen shows it. */
export function showOrderNotification(
  orderId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceServices}) => {
    const order = await dispatch(fetchOrder(orderId));
    const location = selectActiveLocation(getState());
    if (!location) {
      return;
    }
    const text = order
      ? {
          title: `New online order #${order.number}`,
          body: `${order.lineSummary} · From ${formatDateTime(order.startAt, location.timezone)}`,
        }
      : {title: 'New online order', body: 'Tap to open it.'};
    await deviceServices.notifier
      .showNotification({orderId, ...text})
      .catch(error =>
        reportUnexpectedError(deviceServices.crashReporter, error),
      );
  };
}
