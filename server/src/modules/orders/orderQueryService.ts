import {assertLocationAccess} from '@dueback/domain/access/permissions';
import {requireFound} from '@dueback/domain/api/errors';
import type {
  Order,
  OrderCounts,
  OrderListQuery,
  OrderSummary,
} from '@dueback/domain/api/orders';
import type {Page} from '@dueback/domain/api/pagination';
import {listOrderShortages} from '@dueback/domain/availability/shortage';
import {groupBy} from '@dueback/domain/collections';
import {presentOrder} from '@dueback/domain/orders/presentation';
import type {OrderRecord} from '@dueback/domain/orders/types';

import type {BusinessContext, StaffContext} from '../../context';
import {readSnapshot} from '../../database/transaction';
import {findCustomerContact} from '../customers/customerRepository';
import {authorizeLocation} from '../locations/locationService';
import {findBookedItemStock} from '../stock/shortageRepository';
import {countActiveOrders, selectOrderPage} from './orderListRepository';
import {findOrder} from './orderRepository';
import type {StoredOrderSummary} from './orderSummaryRepository';

/** Adds the customer and the current shortages to a stored order. */
export async function buildOrderResponse(
  context: BusinessContext,
  record: OrderRecord,
): Promise<Order> {
  const [customer, stocks] = await Promise.all([
    record.customerId
      ? findCustomerContact(context, record.customerId)
      : undefined,
    record.status === 'confirmed'
      ? findBookedItemStock(context, record.locationId, [record.id])
      : [],
  ]);
  return presentOrder(
    record,
    customer ?? null,
    listOrderShortages(record.id, stocks, context.getCurrentTime()),
  );
}

export function getOrder(context: BusinessContext, id: string): Promise<Order> {
  return readSnapshot(context, async snapshot => {
    const record = requireFound(await findOrder(snapshot, id), 'Order');
    if (context.user) {
      assertLocationAccess(context.user, record.locationId);
    }
    return buildOrderResponse(snapshot, record);
  });
}

export async function addShortageFlags(
  context: BusinessContext,
  page: Page<StoredOrderSummary>,
): Promise<Page<OrderSummary>> {
  const now = context.getCurrentTime();
  const confirmedOrders = page.data.filter(
    order => order.status === 'confirmed',
  );
  const shortOrderIds: string[] = [];
  for (const [locationId, orders] of groupBy(
    confirmedOrders,
    order => order.locationId,
  )) {
    const orderIds = orders.map(order => order.id);
    const stocks = await findBookedItemStock(context, locationId, orderIds);
    shortOrderIds.push(
      ...orderIds.filter(id => listOrderShortages(id, stocks, now).length > 0),
    );
  }
  const data = page.data.map(order =>
    Object.assign(order, {hasShortage: shortOrderIds.includes(order.id)}),
  );
  return {...page, data};
}

export async function listOrders(
  context: StaffContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  await authorizeLocation(context, query.locationId);
  const page = await selectOrderPage(context, query, context.getCurrentTime());
  return addShortageFlags(context, page);
}

export async function getOrderCounts(
  context: StaffContext,
  locationId: string,
): Promise<OrderCounts> {
  await authorizeLocation(context, locationId);
  return countActiveOrders(context, locationId, context.getCurrentTime());
}
