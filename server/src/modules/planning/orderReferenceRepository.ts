import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {OrderReference} from '@dueback/domain/api/planning';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import {formatNullableInstant} from '../../database/values';

/** Returns the orders by start, earliest first. The default page holds them all. */
export async function selectOrderReferencePage(
  {database, businessId}: BusinessScope,
  orderIds: readonly string[],
  pageQuery: PageQuery = {limit: orderIds.length},
): Promise<Page<OrderReference>> {
  if (orderIds.length === 0) {
    return {data: [], nextCursor: null};
  }
  const query = database
    .selectFrom('orders')
    .leftJoin('customers', 'customers.id', 'orders.customerId')
    .select([
      'orders.id',
      'number',
      'channel',
      'startAt',
      'confirmedAt',
      'customers.name as customerName',
    ])
    .where('orders.businessId', '=', businessId)
    .where('orders.id', 'in', orderIds);
  const page = await selectPage(query, pageQuery, {
    column: 'orders.startAt',
    columnType: 'instant',
    idColumn: 'orders.id',
    direction: 'asc',
    getValue: row => row.startAt,
  });
  const data = page.data.map(row => ({
    ...row,
    number: String(row.number),
    startAt: row.startAt.toISOString(),
    confirmedAt: formatNullableInstant(row.confirmedAt),
  }));
  return {...page, data};
}

export async function findOrderReferencesById(
  scope: BusinessScope,
  orderIds: readonly (string | null)[],
): Promise<Map<string | null, OrderReference>> {
  const {data} = await selectOrderReferencePage(
    scope,
    [...new Set(orderIds)].filter(id => id !== null),
  );
  return new Map(data.map(order => [order.id, order]));
}
