/** The operations that change which units an order occupies. */
import type {Order} from '@dueback/domain/api/orders';
import type {OrderLine, ReturnCondition} from '@dueback/domain/orders/types';
import {addMinutes} from 'date-fns';

import {type Actor, runOrderOperation} from './actor';
import {pickRentalPeriod, pickUncheckedLines} from './carts';

function listLinesOut(order: Order): OrderLine[] {
  return order.lines.filter(line => line.qty > line.returnedQty);
}

function pickCondition({random}: Actor): ReturnCondition {
  return random.pickBoolean(90)
    ? 'ok'
    : random.pickElement(['damaged', 'missing'] as const);
}

export async function editOrder(tablet: Actor, order: Order): Promise<void> {
  const changes = tablet.random.pickBoolean(50)
    ? pickRentalPeriod(tablet)
    : {lines: pickUncheckedLines(tablet)};
  await runOrderOperation(tablet, {
    name: 'edit',
    effect: 'edited',
    method: 'PATCH',
    path: `/orders/${order.id}`,
    body: {version: order.version, ...changes},
  });
}

export async function extendOrder(tablet: Actor, order: Order): Promise<void> {
  const end = addMinutes(
    Math.max(Date.parse(order.endAt), tablet.workload.clock.getTimeMs()),
    tablet.random.pickElement([5, 15, 60]),
  );
  await runOrderOperation(tablet, {
    name: 'extend',
    effect: 'extended',
    method: 'PATCH',
    path: `/orders/${order.id}`,
    body: {version: order.version, endAt: end.toISOString()},
  });
}

export async function handOverOrder(
  tablet: Actor,
  order: Order,
): Promise<void> {
  await runOrderOperation(tablet, {
    name: 'handover',
    effect: 'handed_over',
    path: `/orders/${order.id}/handover`,
  });
}

export async function undoHandover(tablet: Actor, order: Order): Promise<void> {
  await runOrderOperation(tablet, {
    name: 'undo_handover',
    effect: 'handover_undone',
    path: `/orders/${order.id}/undo-handover`,
  });
}

export async function swapUnit(tablet: Actor, order: Order): Promise<void> {
  const {random, workload} = tablet;
  await runOrderOperation(tablet, {
    name: 'swap',
    effect: 'unit_swapped',
    path: `/orders/${order.id}/swaps`,
    body: {
      orderLineId: random.pickElement(listLinesOut(order)).id,
      qty: 1,
      itemId: random.pickElement(workload.business.items).id,
      condition: pickCondition(tablet),
    },
  });
}

export async function checkInOrder(tablet: Actor, order: Order): Promise<void> {
  const {random} = tablet;
  const lines = listLinesOut(order).map(line => ({
    orderLineId: line.id,
    qty: random.pickBoolean(25) ? 1 : line.qty - line.returnedQty,
    condition: pickCondition(tablet),
  }));
  const isDamaged = lines.some(line => line.condition !== 'ok');
  await runOrderOperation(tablet, {
    name: 'checkin',
    effect: 'checked_in',
    path: `/orders/${order.id}/checkin`,
    body: {
      lines,
      lateFee: random.pickBoolean(20) ? 0 : undefined,
      damageFee: isDamaged ? random.pickInteger(0, 6000) : undefined,
    },
  });
}

export async function cancelOrder(tablet: Actor, order: Order): Promise<void> {
  const hasFee = order.amountDue === 0 && tablet.random.pickBoolean(25);
  await runOrderOperation(tablet, {
    name: 'cancel',
    effect: 'cancelled',
    path: `/orders/${order.id}/cancel`,
    body: {cancellationFee: hasFee ? 100 : 0},
  });
}
