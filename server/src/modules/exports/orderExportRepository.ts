import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {type Selectable, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

const ORDER_FIELDS = [
  'number',
  'status',
  'channel',
  'externalRef',
  'createdAt',
  'startAt',
  'endAt',
  'closedAt',
  'lineSummary',
  'subtotal',
  'discountTotal',
  'tax',
  'total',
  'balanceDue',
  'deposit',
  'depositHeld',
  'notes',
] as const;

export interface ExportedOrder extends Pick<
  Selectable<Tables['orders']>,
  (typeof ORDER_FIELDS)[number]
> {
  locationName: string;
  timezone: string;
  customerName: string | null;
  email: string | null;
  phone: string | null;
  adjustmentTotal: number;
}

/** Selects the orders created at a location in [startAt, endAt). A missing bound is open. */
export interface CreationRange {
  locationId: string;
  startAt: Date | undefined;
  endAt: Date | undefined;
}

/** Pages by order number, which never changes, so that an order edited meanwhile appears exactly once. */
export async function selectExportedOrderPage(
  {database, businessId}: BusinessScope,
  ranges: readonly CreationRange[],
  {limit, cursor}: PageQuery,
): Promise<Page<ExportedOrder>> {
  const data = await database
    .selectFrom('orders')
    .innerJoin('locations', 'locations.id', 'orders.locationId')
    .leftJoin('customers', 'customers.id', 'orders.customerId')
    .select(ORDER_FIELDS.map(field => `orders.${field}` as const))
    .select([
      'locations.name as locationName',
      'locations.timezone',
      'customers.name as customerName',
      'customers.email',
      'customers.phone',
      sql<number>`(select coalesce(sum(amount), 0) from adjustments where order_id = orders.id)`.as(
        'adjustmentTotal',
      ),
    ])
    // Reading orders first lets the index on the number end the scan at the limit.
    .modifyFront(sql`straight_join`)
    .where('orders.businessId', '=', businessId)
    .where('orders.listGroup', '<>', 'unlisted')
    .where('orders.number', '>', Number(cursor ?? 0))
    .where(builder =>
      builder.or(
        ranges.map(({locationId, startAt, endAt}) =>
          builder.and([
            builder('orders.locationId', '=', locationId),
            ...(startAt ? [builder('orders.createdAt', '>=', startAt)] : []),
            ...(endAt ? [builder('orders.createdAt', '<', endAt)] : []),
          ]),
        ),
      ),
    )
    .orderBy('orders.number')
    .limit(limit)
    .execute();
  return {
    data,
    nextCursor: data.length === limit ? String(data.at(-1)?.number) : null,
  };
}
