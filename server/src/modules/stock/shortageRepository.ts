import type {ItemStock} from '@dueback/domain/availability/availability';
import {groupBy} from '@dueback/domain/collections';
import {type AliasedSelectQueryBuilder, sql} from 'kysely';

import type {BusinessContext, BusinessScope} from '../../context';
import {mapReservationRow, selectReservations} from './reservationRepository';

interface ContendedItem {
  itemId: string;
  units: number;
  reducedAt: Date | null;
}

type ReservedTotals = AliasedSelectQueryBuilder<
  {itemId: string; qty: number},
  'totals'
>;

function selectLocationTotals(
  {database, businessId}: BusinessScope,
  locationId: string,
): ReservedTotals {
  return database
    .selectFrom('reservations')
    .select(['itemId', sql<number>`sum(qty)`.as('qty')])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .groupBy('itemId')
    .as('totals');
}

/** An item that is on several of the orders repeats. */
function selectOrderItemTotals(
  {database, businessId}: BusinessScope,
  locationId: string,
  orderIds: readonly string[],
): ReservedTotals {
  const itemQty = sql<number>`(
    select sum(qty) from reservations
    where business_id = ${businessId} and location_id = ${locationId} and item_id = booked.item_id)`;
  return database
    .selectFrom('reservations as booked')
    .select(['itemId', itemQty.as('qty')])
    .where('orderId', 'in', orderIds)
    .as('totals');
}

/**
 * Selects the items whose reservations, whatever their times, exceed their
 * units: no other item can be short. With `orderIds`, which must not be
 * empty, only the items of those orders.
 */
function selectContendedItems(
  scope: BusinessScope,
  locationId: string,
  orderIds?: readonly string[],
): AliasedSelectQueryBuilder<ContendedItem, 'contended'> {
  const totals = orderIds
    ? selectOrderItemTotals(scope, locationId, orderIds)
    : selectLocationTotals(scope, locationId);
  const units = sql<number>`coalesce(stock.units, 0)`;
  return scope.database
    .selectFrom(totals)
    .leftJoin('stock', join =>
      join
        .onRef('stock.itemId', '=', 'totals.itemId')
        .on('stock.locationId', '=', locationId),
    )
    .select(['totals.itemId', 'reducedAt', units.as('units')])
    .distinct()
    .where('totals.qty', '>', units)
    .as('contended');
}

export function findContendedItems(
  scope: BusinessScope,
  locationId: string,
  orderIds?: readonly string[],
): Promise<(ContendedItem & {itemName: string})[]> {
  return (
    scope.database
      .selectFrom(selectContendedItems(scope, locationId, orderIds))
      .selectAll('contended')
      // A subquery, unlike a join, reads only the items that pass the filter.
      .select(builder =>
        builder
          .selectFrom('items')
          .select('name')
          .whereRef('items.id', '=', 'contended.itemId')
          .$asScalar()
          .$notNull()
          .as('itemName'),
      )
      .execute()
  );
}

/** Returns the stock of the orders' items that can be short. `orderIds`, all at `locationId`, must not be empty. */
export async function findBookedItemStock(
  context: BusinessContext,
  locationId: string,
  orderIds: readonly string[],
): Promise<ItemStock[]> {
  const rows = await selectReservations(context, [locationId], {
    releasedAfter: context.getCurrentTime(),
  })
    .innerJoin(
      selectContendedItems(context, locationId, orderIds),
      'contended.itemId',
      'reservations.itemId',
    )
    .select('units')
    .execute();
  return [...groupBy(rows, row => row.itemId).values()].map(itemRows => ({
    units: itemRows[0]?.units ?? 0,
    reservations: itemRows.map(mapReservationRow),
  }));
}
