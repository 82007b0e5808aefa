import {
  assertAdmin,
  assertLocationAccess,
} from '@dueback/domain/access/permissions';
import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  CreateDowntimeInput,
  Downtime,
  DowntimeListQuery,
  ResolveDowntimeInput,
} from '@dueback/domain/api/stockChanges';
import {
  assertDowntimeFits,
  assertDowntimeResolvable,
  createMaintenanceReservation,
} from '@dueback/domain/availability/stockChanges';

import type {StaffContext} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {parseNullableInstant} from '../../database/values';
import {requireItem} from '../items/itemService';
import {requireLocation} from '../locations/locationService';
import {changeStock} from '../stock/changeStock';
import {insertReservations} from '../stock/reservationRepository';
import {upsertStock} from '../stock/stockRepository';
import {findDowntime, selectDowntimePage} from './downtimeQueryRepository';
import {
  endDowntime,
  insertDowntime,
  setDowntimeQty,
} from './downtimeRepository';

async function requireDowntime(
  context: StaffContext,
  id: string,
): Promise<Downtime> {
  const downtime = requireFound(
    await findDowntime(context, id),
    'Out-of-service entry',
  );
  assertLocationAccess(context.user, downtime.locationId);
  return downtime;
}

export async function listDowntimes(
  context: StaffContext,
  query: DowntimeListQuery,
): Promise<Page<Downtime>> {
  await requireLocation(context, query.locationId);
  return selectDowntimePage(context, query, context.getCurrentTime());
}

/** Schedules maintenance. */
export function createDowntime(
  context: StaffContext,
  input: CreateDowntimeInput,
): Promise<Downtime> {
  const {locationId, itemId, qty, note, confirmShortage} = input;
  return runTransaction(context, async transaction => {
    const id = createId();
    const repeatedId = await claimIdempotencyKey(transaction, id);
    if (repeatedId) {
      return requireDowntime(transaction, repeatedId);
    }
    await requireLocation(transaction, locationId);
    await requireItem(transaction, itemId);
    const change = {itemId, locationIds: [locationId], confirmShortage};
    await changeStock(transaction, change, async (getStock, now) => {
      const reservation = createMaintenanceReservation(input, now);
      assertDowntimeFits(getStock(locationId), reservation, now);
      await insertDowntime(transaction, {
        id,
        locationId,
        itemId,
        qty,
        note,
        cause: 'maintenance',
        startAt: new Date(reservation.startMs),
        endAt: parseNullableInstant(input.endAt),
      });
      await insertReservations(transaction, locationId, [
        {...reservation, downtimeId: id},
      ]);
    });
    return requireDowntime(transaction, id);
  });
}

/** A resolved part becomes a row of its own, so the rest stays open under the same id. */
async function storeResolution(
  transaction: StaffContext,
  downtime: Downtime,
  {qty, resolution}: ResolveDowntimeInput,
  now: Date,
): Promise<void> {
  const {id, locationId, itemId, orderId, cause, note} = downtime;
  const outcome = {resolution, resolvedBy: transaction.user.id, endAt: now};
  if (qty === downtime.qty) {
    await endDowntime(transaction, id, outcome);
    return;
  }
  await setDowntimeQty(transaction, id, downtime.qty - qty);
  await insertDowntime(transaction, {
    ...outcome,
    id: createId(),
    locationId,
    itemId,
    orderId,
    qty,
    cause,
    note,
    startAt: new Date(downtime.startAt),
  });
}

/** Returns the downtime as it is afterwards: ended, or open with the remaining units. */
export function resolveDowntime(
  context: StaffContext,
  id: string,
  input: ResolveDowntimeInput,
): Promise<Downtime> {
  const isWriteOff = input.resolution === 'written_off';
  return runTransaction(context, async transaction => {
    if (await claimIdempotencyKey(transaction, id)) {
      return requireDowntime(transaction, id);
    }
    const {itemId, locationId} = await requireDowntime(transaction, id);
    if (isWriteOff) {
      assertAdmin(transaction.user);
    }
    const change = {
      itemId,
      locationIds: [locationId],
      confirmShortage: input.confirmShortage,
    };
    await changeStock(transaction, change, async (getStock, now) => {
      // The stock lock also guards the downtime, which may have changed during the lock wait.
      const downtime = await requireDowntime(transaction, id);
      assertDowntimeResolvable(downtime, input, now);
      await storeResolution(transaction, downtime, input, now);
      if (isWriteOff) {
        // A stock correction may already have removed the units.
        const units = Math.max(0, getStock(locationId).units - input.qty);
        await upsertStock(transaction, [{itemId, locationId, units}]);
      }
    });
    return requireDowntime(transaction, id);
  });
}
