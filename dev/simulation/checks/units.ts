import {sumBy} from '@dueback/domain/collections';

import {compareValues, type FinalState} from './finalState';
import type {StockTimeline, UnitChange} from './stockModel';

/** Compares the stored units and reservations with the sum of the acknowledged writes. */
export async function checkUnitConservation(
  {database, clock}: FinalState,
  {
    label,
    itemId,
    locationId,
    initialUnits,
    unitChanges,
    rentals,
  }: StockTimeline,
): Promise<string[]> {
  const {units} = await database
    .selectFrom('stock')
    .select('units')
    .where(builder => builder.and({itemId, locationId}))
    .executeTakeFirstOrThrow();
  const reservations = await database
    .selectFrom('reservations')
    .select(['state', 'qty', 'endAt'])
    .where(builder => builder.and({itemId, locationId}))
    .execute();
  const nowMs = clock.getTimeMs();
  const finalStates = rentals.flatMap(states => states.slice(-1));
  const sumQty = (rows: {qty: number}[]): number => sumBy(rows, row => row.qty);
  const sumChanges = (cause: UnitChange['cause'], sign: number): number =>
    sumBy(unitChanges, change =>
      change.cause === cause ? sign * change.unitDelta : 0,
    );

  return compareValues(
    label,
    {
      units,
      outOfService: sumQty(
        reservations.filter(row => row.state === 'downtime'),
      ),
      out: sumQty(reservations.filter(row => row.state === 'out')),
      booked: sumQty(
        reservations.filter(
          row => row.state === 'booked' && row.endAt.getTime() > nowMs,
        ),
      ),
    },
    {
      units: initialUnits + sumChanges('transfer', 1),
      outOfService: sumChanges('downtime', -1),
      out: sumQty(finalStates.filter(state => state.isOut)),
      booked: sumQty(
        finalStates.filter(state => !state.isOut && state.endMs > nowMs),
      ),
    },
  );
}
