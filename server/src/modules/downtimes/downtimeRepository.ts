import {deriveDowntimeReservation} from '@dueback/domain/orders/reservations';
import type {OrderRecord, UnitReturn} from '@dueback/domain/orders/types';

import type {BusinessScope} from '../../context';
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
