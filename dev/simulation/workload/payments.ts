import {setTimeout as sleep} from 'node:timers/promises';

import type {Order} from '@dueback/domain/api/orders';

import {hasPendingPayment} from '../history';
import {
  type Actor,
  listOpenOrders,
  readOrder,
  runOrderOperation,
} from './actor';

const POLL_INTERVAL_MS = 80;
const MAX_POLL_COUNT = 4;

async function payByReader(
  tablet: Actor,
  orderId: string,
  amount: number,
): Promise<Order | undefined> {
  let order = await runOrderOperation(tablet, {
    name: 'pay_by_reader',
    effect: 'nexo payment',
    path: '/payments',
    body: {orderId, method: 'card', amount},
  });
  if (order && tablet.random.pickBoolean(8)) {
    await sleep(tablet.random.pickInteger(0, POLL_INTERVAL_MS));
    await runOrderOperation(tablet, {
      name: 'abort_payment',
      path: `/payments/${order.payments.at(-1)?.id}/cancel`,
    });
  }
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (order && hasPendingPayment(order)) {
      await sleep(POLL_INTERVAL_MS);
      order = await readOrder(tablet, orderId);
    }
  }
  return order;
}

/** Pays all or part of `order.amountDue`. Resolves to undefined for a refusal. */
export function payOrder(
  tablet: Actor,
  order: Order,
): Promise<Order | undefined> {
  const {random} = tablet;
  const amount = random.pickBoolean(12)
    ? random.pickInteger(1, order.amountDue)
    : order.amountDue;
  const isReaderBusy = listOpenOrders(tablet).some(hasPendingPayment);
  if (random.pickBoolean(isReaderBusy ? 10 : 60)) {
    return payByReader(tablet, order.id, amount);
  }
  return runOrderOperation(tablet, {
    name: 'pay_in_cash',
    effect: `cash payment ${amount}`,
    path: '/payments',
    body: {
      orderId: order.id,
      method: 'cash',
      amount,
      tenderedAmount: amount + random.pickInteger(0, 500),
    },
  });
}
