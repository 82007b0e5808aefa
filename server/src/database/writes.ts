import {ApiError} from '@dueback/domain/api/errors';

import type {BusinessScope} from '../context';
import {isDatabaseError} from './errors';

type DeactivatableTable =
  'locations' | 'items' | 'discounts' | 'coupons' | 'affiliates';

/** Awaits `write`, and reports a unique-key violation as `duplicate_value` on `field`. */
export async function rejectDuplicate<Result>(
  write: Promise<Result>,
  field: string,
  message: string,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    throw isDatabaseError(error, 'duplicateKey')
      ? new ApiError('duplicate_value', message, {field})
      : error;
  }
}

/** Deletes a row, or deactivates it when a foreign key shows that stored records refer to it. */
export async function deleteOrDeactivate(
  {database, businessId}: BusinessScope,
  table: DeactivatableTable,
  id: string,
): Promise<void> {
  try {
    await database
      .deleteFrom(table)
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  } catch (error) {
    if (!isDatabaseError(error, 'rowIsReferenced')) {
      throw error;
    }
    await database
      .updateTable(table)
      .set({active: false})
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  }
}
