import type {Order} from '@dueback/domain/api/orders';

import {type Actor, listOpenOrders, readOrder} from './actor';
import {
  cancelOrder,
  checkInOrder,
  editOrder,
  extendOrder,
  handOverOrder,
  swapUnit,
  undoHandover,
} from './orderChanges';
import {payOrder} from './payments';
import {
  completeStorefrontRefund,
  findPendingStorefrontRefund,
  refundAmount,
  refundLine,
  refundMoneyOwed,
  writeOffBalance,
} from './refunds';
import {runCouponRace, runSale, runStockRace} from './sales';
import {rebalanceStock, resolveDowntime} from './stockChanges';

/** Above this many open orders at a location, its tablets start no sale. */
const MAX_OPEN_ORDER_COUNT = 12;
const CONCURRENT_ACTION_PERCENT = 8;

interface OrderAction {
  weight: number;
  isApplicable: boolean;
  run(tablet: Actor, order: Order): Promise<unknown>;
}

function listOrderActions(order: Order): OrderAction[] {
  const isDraft = order.status === 'draft';
  const isBooked = order.status === 'confirmed';
  const isOut = order.status === 'out';
  const isPaid = order.amountDue === 0;
  const hasUnpaidBalance = order.status === 'returned' && !isPaid;
  const hasManualRefund = findPendingStorefrontRefund(order) !== undefined;
  const actions: OrderAction[] = [
    {weight: 50, isApplicable: !isPaid, run: payOrder},
    {weight: 15, isApplicable: isDraft || isBooked, run: editOrder},
    {weight: 15, isApplicable: isDraft || isBooked, run: cancelOrder},
    {weight: 60, isApplicable: isBooked && isPaid, run: handOverOrder},
    {weight: 60, isApplicable: isOut, run: checkInOrder},
    {weight: 10, isApplicable: isOut, run: extendOrder},
    {weight: 6, isApplicable: isOut, run: swapUnit},
    {weight: 3, isApplicable: isOut, run: undoHandover},
    {weight: 8, isApplicable: (isBooked || isOut) && isPaid, run: refundAmount},
    {weight: 6, isApplicable: isOut && isPaid, run: refundLine},
    {weight: 40, isApplicable: order.refundDue > 0, run: refundMoneyOwed},
    {weight: 40, isApplicable: hasManualRefund, run: completeStorefrontRefund},
    {weight: 15, isApplicable: hasUnpaidBalance, run: writeOffBalance},
  ];
  return actions.filter(action => action.isApplicable);
}

/** Runs one action on a random open order, or at times two at once. */
async function changeOpenOrder(tablet: Actor): Promise<void> {
  const {random} = tablet;
  const {id} = random.pickElement(listOpenOrders(tablet));
  const order = await readOrder(tablet, id);
  const actions = listOrderActions(order);
  if (actions.length > 0) {
    const length = random.pickBoolean(CONCURRENT_ACTION_PERCENT) ? 2 : 1;
    await Promise.all(
      Array.from({length}, () =>
        random.pickWeighted(actions).run(tablet, order),
      ),
    );
  }
}

export function runTabletScenario(tablet: Actor): Promise<void> {
  const openOrderCount = listOpenOrders(tablet).length;
  const canSell = openOrderCount <= MAX_OPEN_ORDER_COUNT;
  const scenario = tablet.random.pickWeighted([
    {weight: 8 * openOrderCount, run: changeOpenOrder},
    {weight: canSell ? 18 : 0, run: runSale},
    {weight: canSell ? 3 : 0, run: runStockRace},
    {weight: canSell ? 1 : 0, run: runCouponRace},
    {weight: 3, run: rebalanceStock},
    {weight: 6, run: resolveDowntime},
  ]);
  return scenario.run(tablet);
}
