import {ApiError} from '../api/errors';
import type {SwapInput} from '../api/orderInputs';
import {MAX_ORDER_LINE_COUNT} from '../limits';
import {prorateAmount} from '../money/arithmetic';
import {appendUnitReturn, assertUnitsOut} from './checkin';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {
  type RentableItem,
  requireOrderLine,
  requireRentableItem,
} from './lines';
import {assertActionAllowed} from './status';
import type {OrderLine, OrderRecord} from './types';

/** Moves `qty` units of `line` to a line for `replacement` with the same price, tiers and deposit. */
export function splitLine(
  line: OrderLine,
  qty: number,
  replacement: RentableItem,
  context: OrderContext,
): OrderLine[] {
  const price = prorateAmount(line.price, qty, line.qty);
  const remainingQty = line.qty - qty;
  const remainingRefundedQty = Math.min(line.refundedQty, remainingQty);
  const remainingLine: OrderLine = {
    ...line,
    qty: remainingQty,
    price: line.price - price,
    refundedQty: remainingRefundedQty,
  };
  const replacementLine: OrderLine = {
    ...line,
    id: context.createId(),
    itemId: replacement.itemId,
    name: replacement.name,
    sku: replacement.sku,
    bufferMinutes: replacement.bufferMinutes,
    qty,
    price,
    returnedQty: 0,
    refundedQty: line.refundedQty - remainingRefundedQty,
    condition: null,
  };
  return remainingQty > 0
    ? [remainingLine, replacementLine]
    : [replacementLine];
}

export function assertLineCountWithinLimit(lines: readonly OrderLine[]): void {
  if (lines.length > MAX_ORDER_LINE_COUNT) {
    throw new ApiError(
      'conflict',
      `An order can have at most ${MAX_ORDER_LINE_COUNT} lines.`,
    );
  }
}

/** Takes units back and hands out as many of `input.itemId`, which may be the same item. */
export function swapUnits(
  order: OrderRecord,
  input: SwapInput,
  items: readonly RentableItem[],
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'swap');
  const {qty, condition} = input;
  const line = requireOrderLine(order, input.orderLineId);
  assertUnitsOut(line, qty);

  const isSameItem = input.itemId === line.itemId;
  const swappedLines = isSameItem
    ? [line]
    : splitLine(line, qty, requireRentableItem(items, input.itemId), context);
  const lines = order.lines.flatMap(candidate =>
    candidate === line ? swappedLines : [candidate],
  );
  assertLineCountWithinLimit(lines);

  const swappedOrder = appendUnitReturn(
    {...order, lines},
    line,
    {
      qty,
      condition,
      replacementItemId: input.itemId,
      returnedAt: context.now.toISOString(),
    },
    context,
  );
  const detail = `${qty} × ${line.name} for ${swappedLines.at(-1)?.name}`;
  return appendHistory(swappedOrder, {type: 'unit_swapped', detail}, context);
}
