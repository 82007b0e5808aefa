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
import {
  selectFirstMatchingTerm,
  selectMatchingCustomerIds,
} from '../customers/customerSearchRepository';
import {
  selectSummaryPage,
  type StoredOrderSummary,
} from './orderSummaryRepository';

const buildCondition = expressionBuilder<Tables, 'orders'>();

/** With more matching customers, testing each order in list order fills a page sooner than joining them all. */
const MAX_JOINED_CUSTOMER_COUNT = 1000;
/** With more, looking up the terms of each order's customer costs less than collecting the matches first. */
const MAX_COLLECTED_CUSTOMER_COUNT = 8000;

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

async function buildSearchCondition(
  scope: BusinessScope,
  locationId: string,
  search: string,
): Promise<Expression<SqlBool>> {
  const {database} = scope;
  const referenceConditions = [
    // The column is case-sensitive, and listing the usual spellings keeps its index usable.
    buildCondition('orders.externalRef', 'in', [
      search,
      search.toUpperCase(),
      search.toLowerCase(),
    ]),
  ];
  const numberText = /^#?\s*(\d{1,15})$/.exec(search)?.[1];
  if (numberText) {
    referenceConditions.push(
      buildCondition('orders.number', '=', Number(numberText)),
    );
  }
  const customerIds = selectMatchingCustomerIds(scope, search);
  const {matchCount} = await database
    .selectFrom(
      customerIds.limit(MAX_COLLECTED_CUSTOMER_COUNT + 1).as('matches'),
    )
    .select(sql<number>`count(*)`.as('matchCount'))
    .executeTakeFirstOrThrow();
  if (matchCount > MAX_COLLECTED_CUSTOMER_COUNT) {
    const matchingTerm = selectFirstMatchingTerm('orders.customerId', search);
    return buildCondition.or([
      ...referenceConditions,
      buildCondition(matchingTerm, 'is not', null),
    ]);
  }
  if (matchCount > MAX_JOINED_CUSTOMER_COUNT) {
    return buildCondition.or([
      ...referenceConditions,
      buildCondition('orders.customerId', 'in', customerIds),
    ]);
  }
  // A union, because each branch can then use its own index.
  const orderIds = database
    .selectFrom('orders')
    .select('id')
    .where('locationId', '=', locationId);
  const matches = referenceConditions.reduce(
    (query, condition) => query.union(orderIds.where(condition)),
    orderIds.where('customerId', 'in', customerIds),
  );
  return buildCondition(
    'orders.id',
    'in',
    database.selectFrom(matches.as('matches')).select('id'),
  );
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
  if (filter.search) {
    conditions.push(
      await buildSearchCondition(scope, filter.locationId, filter.search),
    );
  }
  if (filter.itemId) {
    const reservingOrderIds = database
      .selectFrom('reservations')
      .select('orderId')
      .where('locationId', '=', filter.locationId)
      .where('itemId', '=', filter.itemId)
      .where('state', 'in', ['booked', 'out']);
    conditions.push(buildCondition('orders.id', 'in', reservingOrderIds));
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
