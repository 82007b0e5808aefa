import {requireFound} from '@dueback/domain/api/errors';
import {
  locationQuerySchema,
  type Order,
  type OrderCounts,
  orderListQuerySchema,
  type OrderStatusFilter,
} from '@dueback/domain/api/orders';
import type {Page} from '@dueback/domain/api/pagination';
import {parseInput} from '@dueback/domain/api/parseInput';
import {listOrderShortages} from '@dueback/domain/availability/shortage';
import {
  getListDirection,
  getListGroup,
  getListInstant,
  getOrderTab,
  isUnsettled,
} from '@dueback/domain/orders/listing';
import {presentOrder} from '@dueback/domain/orders/presentation';
import {deriveRentalReservations} from '@dueback/domain/orders/reservations';
import type {OrderRecord} from '@dueback/domain/orders/types';

import {isCustomerMatch} from './customerRoutes';
import {
  type RequestContext,
  requireLocation,
  type RouteHandlers,
  slicePage,
} from './route';
import {getStockByItem} from './stock';

export function requireOrder(
  context: RequestContext,
  orderId: string,
): OrderRecord {
  const order = requireFound(context.store.ordersById.get(orderId), 'Order');
  requireLocation(context, order.locationId);
  return order;
}

export function buildOrderResponse(
  {store, now}: Pick<RequestContext, 'store' | 'now'>,
  order: OrderRecord,
): Order {
  const stocks = getStockByItem(store, order.locationId).values();
  return presentOrder(
    order,
    store.customers.find(({id}) => id === order.customerId) ?? null,
    listOrderShortages(order.id, stocks, now),
  );
}

function findListedOrders(
  context: RequestContext,
  locationId: string,
): Order[] {
  requireLocation(context, locationId);
  return [...context.store.ordersById.values()]
    .filter(order => order.locationId === locationId)
    .map(order => buildOrderResponse(context, order))
    .filter(order => getListGroup(order, order) !== 'unlisted');
}

function isStatusMatch(
  order: Order,
  statusFilter: OrderStatusFilter,
  now: Date,
): boolean {
  switch (statusFilter) {
    case 'returnable':
      return order.status === 'out';
    case 'unsettled':
      return isUnsettled(order, order);
    default:
      return getOrderTab(order, now) === statusFilter;
  }
}

function isSearchMatch({number, customer}: Order, search: string): boolean {
  return (
    number === search.replace('#', '').trim() ||
    (customer !== null && isCustomerMatch(customer, search))
  );
}

function listOrders(context: RequestContext): Page<Order> {
  const {request, now} = context;
  const {locationId, statusFilter, search, itemId, ...pageQuery} = parseInput(
    orderListQuerySchema,
    request.query,
  );
  const orders = findListedOrders(context, locationId)
    .filter(order => !statusFilter || isStatusMatch(order, statusFilter, now))
    .filter(order => !search || isSearchMatch(order, search))
    .filter(
      order =>
        !itemId ||
        deriveRentalReservations(order).some(
          reservation => reservation.itemId === itemId,
        ),
    )
    .sort((left, right) =>
      getListInstant(left).localeCompare(getListInstant(right)),
    );
  return slicePage(
    getListDirection(statusFilter) === 'asc' ? orders : orders.reverse(),
    pageQuery,
  );
}

function getOrderCounts(context: RequestContext): OrderCounts {
  const {locationId} = parseInput(locationQuerySchema, context.request.query);
  const orders = findListedOrders(context, locationId);
  const countOrders = (statusFilter: OrderStatusFilter): number =>
    orders.filter(order => isStatusMatch(order, statusFilter, context.now))
      .length;
  return {
    upcoming: countOrders('upcoming'),
    out: countOrders('out'),
    overdue: countOrders('overdue'),
  };
}

export const orderQueries: RouteHandlers = {
  '/orders': listOrders,
  '/orders/counts': getOrderCounts,
  '/orders/:id': context =>
    buildOrderResponse(context, requireOrder(context, context.id)),
};
