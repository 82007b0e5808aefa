import type {OrderEvent} from '@dueback/domain/api/orders';

import type {BusinessContext} from '../../context';
import {incrementCounter} from '../../database/counters';

/** Call it last in the transaction: it holds the location's event counter until the commit. */
export async function insertOrderEvent(
  transaction: BusinessContext,
  locationId: string,
  event: Omit<OrderEvent, 'sequence'>,
): Promise<void> {
  const sequence = await incrementCounter(
    transaction,
    `order_events:${locationId}`,
  );
  await transaction.database
    .insertInto('orderEvents')
    .values({
      ...event,
      businessId: transaction.businessId,
      locationId,
      sequence,
      createdAt: transaction.getCurrentTime(),
    })
    .execute();
}
