import {deriveDowntimeReservation} from '@dueback/domain/orders/reservations';
import type {OrderRecord, UnitReturn} from '@dueback/domain/orders/types';
import type {Insertable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {insertReservations} from '../stock/reservationRepository';

/** Takes damaged and missing units out of service. Each downtime has the id of its return. */
export async function insertReturnDowntimes(
  scope: BusinessScope,
  order: OrderRecord,
  unitReturns: readonly UnitReturn[],
): Promise<void> {
  if (unitReturns.length === 0) {
    return;
  }
  await scope.database
    .insertInto('downtimes')
    .values(
      unitReturns.map(unitReturn => ({
        id: unitReturn.id,
        businessId: scope.businessId,
        locationId: order.locationId,
        itemId: unitReturn.itemId,
        orderId: order.id,
        qty: unitReturn.qty,
        cause: unitReturn.condition === 'missing' ? 'missing' : 'damaged',
        startAt: new Date(unitReturn.returnedAt),
      })),
    )
    .execute();
  await insertReservations(
    scope,
    order.locationId,
    unitReturns.map(unitReturn => ({
      ...deriveDowntimeReservation(unitReturn),
      downtimeId: unitReturn.id,
    })),
  );
}

export async function insertDowntime(
  {database, businessId}: BusinessScope,
  downtime: Omit<Insertable<Tables['downtimes']>, 'businessId'>,
): Promise<void> {
  await database
    .insertInto('downtimes')
    .values({...downtime, businessId})
    .execute();
}

/** Changes the downtime together with its reservation. */
export async function setDowntimeQty(
  {database, businessId}: BusinessScope,
  id: string,
  qty: number,
): Promise<void> {
  await database
    .updateTable('downtimes')
    .set({qty})
    .where(builder => builder.and({businessId, id}))
    .execute();
  await database
    .updateTable('reservations')
    .set({qty})
    .where(builder => builder.and({businessId, downtimeId: id}))
    .execute();
}

/** Ends the downtime and deletes its reservation. */
export async function endDowntime(
  {database, businessId}: BusinessScope,
  id: string,
  outcome: Pick<Tables['downtimes'], 'resolution' | 'resolvedBy' | 'endAt'>,
): Promise<void> {
  await database
    .updateTable('downtimes')
    .set(outcome)
    .where(builder => builder.and({businessId, id}))
    .execute();
  await database
    .deleteFrom('reservations')
    .where(builder => builder.and({businessId, downtimeId: id}))
    .execute();
}
