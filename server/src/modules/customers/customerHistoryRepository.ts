import type {CustomerSummary} from '@dueback/domain/api/customers';
import {type RawBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';

function buildLateCondition(instant: RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`timestampdiff(minute, orders.end_at, ${instant}) > locations.late_grace_minutes`;
}

/** A swap is not a return. The returns of an order that closed in time are not read. */
const HAS_LATE_RETURN = sql`(
  (closed_at is null or ${buildLateCondition(sql`closed_at`)}) and exists (
    select 1 from unit_returns
    where unit_returns.order_id = orders.id and replacement_item_id is null
      and ${buildLateCondition(sql`returned_at`)}))`;

/** `locationIds` must not be empty; undefined means every location. */
export function summarizeCustomerOrders(
  {database, businessId}: BusinessScope,
  customerId: string,
  locationIds: readonly string[] | undefined,
): Promise<CustomerSummary> {
  let query = database
    .selectFrom('orders')
    .innerJoin('locations', 'locations.id', 'orders.locationId')
    .select([
      sql<number>`coalesce(sum(status in ('confirmed', 'out', 'returned')), 0)`.as(
        'rentalCount',
      ),
      sql<number>`coalesce(sum(${HAS_LATE_RETURN}), 0)`.as('lateReturnCount'),
      sql<number>`coalesce(sum(if(status = 'draft', 0, greatest(balance_due, 0))), 0)`.as(
        'balanceDue',
      ),
      sql<number>`coalesce(sum(refund_due + refund_pending), 0)`.as(
        'refundDue',
      ),
    ])
    .where('orders.businessId', '=', businessId)
    .where('orders.customerId', '=', customerId);
  if (locationIds) {
    query = query.where('orders.locationId', 'in', locationIds);
  }
  return query.executeTakeFirstOrThrow();
}

export async function findCustomerOrderIds(
  {database, businessId}: BusinessScope,
  customerId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('orders')
    .select('id')
    .where('businessId', '=', businessId)
    .where('customerId', '=', customerId)
    .execute();
  return rows.map(row => row.id);
}
