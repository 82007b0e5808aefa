import type {OrderReference} from '@dueback/domain/api/planning';
import {formatCount} from '@dueback/domain/text';

import type {BusinessScope} from '../../context';
import {selectOrderReferencePage} from '../planning/orderReferenceRepository';

const MAX_NAMED_ORDER_COUNT = 10;

interface ShortOrdersDescription {
  message: string;
  orderCount: number;
  /** The orders that `message` names. */
  orders: OrderReference[];
}

/** Names the orders that a stock change leaves short. `orderIds` must not be empty. */
export async function describeShortOrders(
  scope: BusinessScope,
  orderIds: readonly string[],
): Promise<ShortOrdersDescription> {
  const {data: orders} = await selectOrderReferencePage(scope, orderIds, {
    limit: MAX_NAMED_ORDER_COUNT,
  });
  const orderCount = new Set(orderIds).size;
  const names = orders
    .map(({number, customerName}) =>
      customerName ? `#${number} (${customerName})` : `#${number}`,
    )
    .join(', ');
  const omittedText =
    orderCount > orders.length ? ` and ${orderCount - orders.length} more` : '';
  return {
    message: `This leaves ${formatCount(orderCount, 'order')} short: ${names}${omittedText}.`,
    orderCount,
    orders,
  };
}
