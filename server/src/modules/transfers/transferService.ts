import {ApiError, requireFound} from '@dueback/domain/api/errors';
import type {
  CreateTransferInput,
  Transfer,
} from '@dueback/domain/api/stockChanges';
import {assertUnitsPresent} from '@dueback/domain/availability/stockChanges';
import {MAX_QUANTITY} from '@dueback/domain/limits';

import type {StaffContext} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {requireItem} from '../items/itemService';
import {requireLocation} from '../locations/locationService';
import {changeStock} from '../stock/changeStock';
import {upsertStock} from '../stock/stockRepository';
import {insertTransfer, selectTransferPage} from './transferRepository';

async function moveUnits(
  transaction: StaffContext,
  id: string,
  {confirmShortage, ...transfer}: CreateTransferInput,
): Promise<void> {
  const {itemId, qty} = transfer;
  await requireItem(transaction, itemId);
  const source = await requireLocation(transaction, transfer.sourceLocationId);
  const destination = await requireLocation(
    transaction,
    transfer.destinationLocationId,
  );
  if (!destination.active) {
    throw new ApiError('conflict', `${destination.name} is inactive.`, {
      field: 'destinationLocationId',
    });
  }
  const locationIds = [source.id, destination.id];
  await changeStock(
    transaction,
    {itemId, locationIds, confirmShortage},
    async (getStock, now) => {
      assertUnitsPresent(getStock(source.id), qty, source.name, now);
      const destinationUnits = getStock(destination.id).units + qty;
      if (destinationUnits > MAX_QUANTITY) {
        throw new ApiError(
          'conflict',
          `A location can hold at most ${MAX_QUANTITY} units of an item.`,
          {field: 'qty'},
        );
      }
      await upsertStock(transaction, [
        {itemId, locationId: source.id, units: getStock(source.id).units - qty},
        {itemId, locationId: destination.id, units: destinationUnits},
      ]);
      await insertTransfer(transaction, {
        ...transfer,
        id,
        createdBy: transaction.user.id,
        createdAt: now,
      });
    },
  );
}

/** A repeated idempotency key moves nothing and returns the first transfer. */
export function createTransfer(
  context: StaffContext,
  input: CreateTransferInput,
): Promise<Transfer> {
  return runTransaction(context, async transaction => {
    const id = createId();
    const repeatedId = await claimIdempotencyKey(transaction, id);
    if (!repeatedId) {
      await moveUnits(transaction, id, input);
    }
    const {data} = await selectTransferPage(transaction, {
      id: repeatedId ?? id,
      limit: 1,
    });
    return requireFound(data[0], 'Transfer');
  });
}
