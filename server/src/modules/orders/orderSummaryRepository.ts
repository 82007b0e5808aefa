import type {OrderSummary} from '@dueback/domain/api/orders';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {type Expression, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {type PageOrder, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {ORDER_HEADER_COLUMNS} from './orderRepository';

export type StoredOrderSummary = Omit<OrderSummary, 'hasShortage'>;

export function getListSortOrder(
  direction: 'asc' | 'desc',
): PageOrder<{listAt: Date}> {
  return {
    column: 'orders.listAt',
    columnType: 'instant',
    idColumn: 'orders.id',
    direction,
    getValue: row => row.listAt,
  };
}

export async function selectSummaryPage(
  {database, businessId}: BusinessScope,
  conditions: Expression<SqlBool>[],
  pageQuery: PageQuery,
  direction: 'asc' | 'desc',
  forcedIndex?: 'by_list_group',
): Promise<Page<StoredOrderSummary>> {
  const alias = forcedIndex
    ? sql`orders force index (${sql.id(forcedIndex)})`
    : sql`orders`;
  const query = database
    .selectFrom(sql<Tables['orders']>`orders`.as<'orders'>(alias))
    .leftJoin('customers', 'customers.id', 'orders.customerId')
    .select(ORDER_HEADER_COLUMNS)
    .select([
      'couponId',
      'affiliateId',
      'listAt',
      'lineSummary',
      'balanceDue',
      'depositHeld',
      'depositDue',
      'amountDue',
      'refundDue',
      'refundPending',
      'customers.name',
      'customers.email',
      'customers.phone',
    ])
    .where('orders.businessId', '=', businessId)
    .where(({and}) => and(conditions));
  const page = await selectPage(query, pageQuery, getListSortOrder(direction));
  // Object rest and spread on rows this wide cost more than the query does.
  const data = page.data.map(row => ({
    id: row.id,
    businessId: row.businessId,
    locationId: row.locationId,
    number: String(row.number),
    version: row.version,
    channel: row.channel,
    externalRef: row.externalRef,
    customerId: row.customerId,
    status: row.status,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    subtotal: row.subtotal,
    discountTotal: row.discountTotal,
    tax: row.tax,
    deposit: row.deposit,
    total: row.total,
    commission: row.commission,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    couponId: row.couponId,
    affiliateId: row.affiliateId,
    lineSummary: row.lineSummary,
    balanceDue: row.balanceDue,
    depositHeld: row.depositHeld,
    depositDue: row.depositDue,
    amountDue: row.amountDue,
    refundDue: row.refundDue,
    refundPending: row.refundPending,
    customer:
      row.customerId && row.name
        ? {
            id: row.customerId,
            name: row.name,
            email: row.email,
            phone: row.phone,
          }
        : null,
  }));
  return {...page, data};
}
