import type {
  OrderCounts,
  OrderListQuery,
  OrderStatusFilter,
} from '@dueback/domain/api/orders';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {getListDirection} from '@dueback/domain/orders/listing';
import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {buildSearchCondition} from './orderSearchRepository';
import {
  selectSummaryPage,
  type StoredOrderSummary,
} from './orderSummaryRepository';

const buildCondition = expressionBuilder<Tables, 'orders'>();

/** The SQL form of `getOrderTab`, on indexed columns. */
export function buildStatusCondition(
  statusFilter: OrderStatusFilter | undefined,
  now: Date,
): RawBuilder<SqlBool> {
  switch (statusFilter) {
    case 'upcoming':
      return sql`(list_group = 'upcoming' and (status = 'draft' or end_at > ${now}))`;
    case 'out':
      return sql`(list_group = 'out' and list_at > ${now})`;
    case 'overdue':
      return sql`(list_group in ('upcoming', 'out') and list_at <= ${now} and status <> 'draft' and end_at <= ${now})`;
    case 'returnable':
      return sql`list_group = 'out'`;
    case 'completed':
    case 'cancelled':
      return sql`list_group = ${statusFilter}`;
    case 'unsettled':
      return sql`is_unsettled = 1`;
    case undefined:
      return sql`list_group <> 'unlisted'`;
  }
}

export async function selectOrderPage(
  scope: BusinessScope,
  filter: OrderListQuery,
  now: Date,
): Promise<Page<StoredOrderSummary>> {
  const {database} = scope;
  const conditions: Expression<SqlBool>[] = [
    buildCondition('orders.locationId', '=', filter.locationId),
    buildStatusCondition(filter.statusFilter, now),
  ];
  if (filter.itemId) {
    const reservingOrderIds = database
      .selectFrom('reservations')
      .select('orderId')
      .where('locationId', '=', filter.locationId)
      .where('itemId', '=', filter.itemId)
      .where('state', 'in', ['booked', 'out']);
    conditions.push(buildCondition('orders.id', 'in', reservingOrderIds));
  }
  // Last, because it selects its page among the orders that meet the other conditions.
  if (filter.search) {
    conditions.push(
      await buildSearchCondition(scope, filter.search, conditions, filter),
    );
  }
  // Nearly all orders are completed, so MySQL may choose an index that reads every active order first.
  const isCompletedTab =
    filter.statusFilter === 'completed' && !filter.search && !filter.itemId;
  return selectSummaryPage(
    scope,
    conditions,
    filter,
    getListDirection(filter.statusFilter),
    isCompletedTab ? 'by_list_group' : undefined,
  );
}

/** `locationIds` must not be empty; undefined means every location. */
export function selectCustomerOrderPage(
  scope: BusinessScope,
  customerId: string,
  locationIds: readonly string[] | undefined,
  pageQuery: PageQuery,
): Promise<Page<StoredOrderSummary>> {
  const conditions = [
    buildCondition('orders.customerId', '=', customerId),
    buildCondition('orders.listGroup', '<>', 'unlisted'),
  ];
  if (locationIds) {
    conditions.push(buildCondition('orders.locationId', 'in', locationIds));
  }
  return selectSummaryPage(scope, conditions, pageQuery, 'desc');
}

export function countActiveOrders(
  {database, businessId}: BusinessScope,
  locationId: string,
  now: Date,
): Promise<OrderCounts> {
  const countOrders = (statusFilter: OrderStatusFilter): RawBuilder<number> =>
    sql`coalesce(sum(${buildStatusCondition(statusFilter, now)}), 0)`;
  return database
    .selectFrom('orders')
    .select([
      countOrders('upcoming').as('upcoming'),
      countOrders('out').as('out'),
      countOrders('overdue').as('overdue'),
    ])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('listGroup', 'in', ['upcoming', 'out'])
    .executeTakeFirstOrThrow();
}
