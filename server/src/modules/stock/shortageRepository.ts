import {sql} from 'kysely';

import type {BusinessScope} from '../../context';

interface ContendedItem {
  itemId: string;
  itemName: string;
  units: number;
  reducedAt: Date | null;
}

/**
 * Returns the items whose reservations, whatever their times, exceed their
 * units: no other item can be short. With `orderIds`, which must not be
 * empty, only the items of those orders.
 */
export function findContendedItems(
  {database, businessId}: BusinessScope,
  locationId: string,
  orderIds?: readonly string[],
): Promise<ContendedItem[]> {
  let totals = database
    .selectFrom('reservations')
    .select(['itemId', sql<number>`sum(qty)`.as('qty')])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .groupBy('itemId');
  if (orderIds) {
    totals = totals.where(
      'itemId',
      'in',
      database
        .selectFrom('reservations')
        .select('itemId')
        .where('orderId', 'in', orderIds),
    );
  }
  const units = sql<number>`coalesce(stock.units, 0)`;
  return (
    database
      .selectFrom(totals.as('totals'))
      .leftJoin('stock', join =>
        join
          .onRef('stock.itemId', '=', 'totals.itemId')
          .on('stock.locationId', '=', locationId),
      )
      .select(['totals.itemId', 'reducedAt', units.as('units')])
      // A subquery, unlike a join, reads only the items that pass the filter.
      .select(builder =>
        builder
          .selectFrom('items')
          .select('name')
          .whereRef('items.id', '=', 'totals.itemId')
          .$asScalar()
          .$notNull()
          .as('itemName'),
      )
      .where('totals.qty', '>', units)
      .execute()
  );
}
