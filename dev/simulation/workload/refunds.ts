import {randomUUID} from 'node:crypto';

import type {Order, Payment} from '@dueback/domain/api/orders';

import {type Actor, runOrderOperation} from './actor';

export async function refundAmount(tablet: Actor, order: Order): Promise<void> {
  const reason = randomUUID();
  const creditAmount = tablet.random.pickInteger(
    1,
    1 + Math.floor(order.total / 2),
  );
  const refundedOrder = await runOrderOperation(tablet, {
    name: 'refund_amount',
    path: `/orders/${order.id}/refunds`,
    body: {reason, amount: order.refundDue + creditAmount},
  });
  // After a concurrent change the whole amount may have been owed already, which stores no credit.
  const isCreditExpected =
    refundedOrder &&
    (refundedOrder.version <= order.version + 1 ||
      refundedOrder.adjustments.some(credit => credit.reason === reason));
  if (isCreditExpected) {
    tablet.workload.history.effects.push({
      orderId: order.id,
      name: `refund ${reason}`,
    });
  }
}

export async function refundLine(tablet: Actor, order: Order): Promise<void> {
  const reason = randomUUID();
  const line = tablet.random.pickElement(order.lines);
  await runOrderOperation(tablet, {
    name: 'refund_line',
    effect: `refund ${reason}`,
    path: `/orders/${order.id}/refunds`,
    body: {reason, lines: [{orderLineId: line.id, qty: 1}]},
  });
}

export async function refundMoneyOwed(
  tablet: Actor,
  order: Order,
): Promise<void> {
  await runOrderOperation(tablet, {
    name: 'refund_owed',
    path: `/orders/${order.id}/refund-owed`,
  });
}

export function findPendingStorefrontRefund(order: Order): Payment | undefined {
  const tender = order.tenders.find(
    ({processor, status}) => processor === 'storefront' && status === 'pending',
  );
  return order.payments.find(payment => payment.tenderId === tender?.id);
}

export async function completeStorefrontRefund(
  tablet: Actor,
  order: Order,
): Promise<void> {
  await runOrderOperation(tablet, {
    name: 'complete_storefront_refund',
    path: `/payments/${findPendingStorefrontRefund(order)?.id}/complete`,
    body: {},
  });
}

export async function writeOffBalance(
  tablet: Actor,
  order: Order,
): Promise<void> {
  await runOrderOperation(tablet, {
    name: 'write_off',
    effect: 'balance_written_off',
    path: `/orders/${order.id}/write-off`,
    body: {reason: 'Uncollectable'},
  });
}
