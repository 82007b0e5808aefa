import {ApiError, createInputError} from '../api/errors';
import type {CheckinInput} from '../api/orderInputs';
import {sumBy} from '../collections';
import {MAX_AMOUNT} from '../limits';
import {formatMoney} from '../money/currency';
import {calculateTax} from '../pricing/totals';
import {calculateUnitPrice} from '../pricing/unitPrice';
import {MINUTE_MS} from '../time/constants';
import {formatDateTime} from '../time/format';
import {getEpochMs, truncateToMinute} from '../time/zones';
import {calculateOrderBalance, calculateSurplus} from './balance';
import type {OrderContext} from './context';
import {applyDepositSurplus, refundDepositSurplus} from './deposit';
import {
  appendDamageFee,
  appendLateFee,
  calculateBillableLateDuration,
} from './fees';
import {appendHistory} from './history';
import {
  describeLines,
  getOutstandingQty,
  replaceOrderLine,
  requireOrderLine,
} from './lines';
import {getEffectiveStartMs} from './reservations';
import {assertActionAllowed} from './status';
import {
  type OrderLine,
  type OrderRecord,
  RETURN_CONDITIONS,
  type ReturnCondition,
  type UnitReturn,
} from './types';

type CheckinLine = CheckinInput['lines'][number];

export interface CheckinPreview {
  /** The fee for the late units at their tiers' price. */
  proposedLateFee: number;
  /** The deposits of the missing units. */
  proposedDamageFee: number;
  /** The fee that would be charged: the input's, or else the proposed one. */
  lateFee: number;
  lateFeeTax: number;
  /** Whether no unit would remain out, which settles the deposit. */
  isFinal: boolean;
  depositApplied: number;
  depositRefund: number;
  balanceDue: number;
}

const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

function resolveReturnedAt(
  order: OrderRecord,
  input: CheckinInput,
  now: Date,
): string {
  if (!input.returnedAt) {
    return now.toISOString();
  }
  const returnedMs = getEpochMs(input.returnedAt);
  if (returnedMs > now.getTime() + CLOCK_SKEW_TOLERANCE_MS) {
    throw createInputError(
      'returnedAt',
      'The return time cannot be in the future.',
    );
  }
  if (returnedMs < truncateToMinute(getEffectiveStartMs(order)).getTime()) {
    throw createInputError(
      'returnedAt',
      'The return time cannot be before the rental began.',
    );
  }
  return new Date(Math.min(returnedMs, now.getTime())).toISOString();
}

export function assertUnitsOut(line: OrderLine, qty: number): void {
  const outstandingQty = getOutstandingQty(line);
  if (qty > outstandingQty) {
    throw new ApiError(
      'conflict',
      `Only ${outstandingQty} of ${line.name} still out on this order.`,
    );
  }
}

export function appendUnitReturn(
  order: OrderRecord,
  line: OrderLine,
  fields: Pick<
    UnitReturn,
    'qty' | 'condition' | 'replacementItemId' | 'returnedAt'
  >,
  context: OrderContext,
): OrderRecord {
  const unitReturn: UnitReturn = {
    id: context.createId(),
    orderLineId: line.id,
    itemId: line.itemId,
    bufferMinutes: line.bufferMinutes,
    ...fields,
  };
  return {...order, returns: [...order.returns, unitReturn]};
}

function selectWorseCondition(
  left: ReturnCondition,
  right: ReturnCondition,
): ReturnCondition {
  return RETURN_CONDITIONS.indexOf(left) > RETURN_CONDITIONS.indexOf(right)
    ? left
    : right;
}

function recordReturnedLine(
  order: OrderRecord,
  {orderLineId, qty, condition}: CheckinLine,
  returnedAt: string,
  context: OrderContext,
): OrderRecord {
  const line = requireOrderLine(order, orderLineId);
  assertUnitsOut(line, qty);
  const updatedOrder = replaceOrderLine(order, {
    ...line,
    returnedQty: line.returnedQty + qty,
    condition: selectWorseCondition(line.condition ?? 'ok', condition),
  });
  return appendUnitReturn(
    updatedOrder,
    line,
    {qty, condition, returnedAt, replacementItemId: null},
    context,
  );
}

function describeCheckinLines(
  order: OrderRecord,
  lines: readonly CheckinLine[],
): string {
  return describeLines(
    lines.map(({orderLineId, qty, condition}) => {
      const {name} = requireOrderLine(order, orderLineId);
      return {qty, name: condition === 'ok' ? name : `${name} (${condition})`};
    }),
  );
}

/** A missing unit was not returned late; it proposes a loss fee instead. */
function calculateProposedLateFee(
  order: OrderRecord,
  input: CheckinInput,
  context: OrderContext,
): number {
  const returnedAt = resolveReturnedAt(order, input, context.now);
  const lateDuration = calculateBillableLateDuration(
    order.endAt,
    returnedAt,
    context.location,
  );
  const lateFee = sumBy(
    input.lines.filter(line => line.condition !== 'missing'),
    line =>
      line.qty *
      calculateUnitPrice(
        requireOrderLine(order, line.orderLineId).priceTiers,
        lateDuration,
      ),
  );
  return Math.min(lateFee, MAX_AMOUNT);
}

function chargeCheckinFees(
  order: OrderRecord,
  input: CheckinInput,
  context: OrderContext,
): OrderRecord {
  const proposedLateFee = calculateProposedLateFee(order, input, context);
  const fee = input.lateFee ?? proposedLateFee;
  if (fee > proposedLateFee) {
    throw createInputError(
      'lateFee',
      `The late fee can be at most ${formatMoney(proposedLateFee, context.currency)}.`,
    );
  }
  let chargedOrder = order;
  if (proposedLateFee > 0) {
    chargedOrder = appendLateFee(
      chargedOrder,
      {fee, waivedAmount: proposedLateFee - fee},
      context,
    );
  }
  if (input.damageFee) {
    chargedOrder = appendDamageFee(
      chargedOrder,
      {amount: input.damageFee, reason: null},
      context,
    );
  }
  return chargedOrder;
}

/** Everything that a check-in does before the deposit is settled. */
function recordCheckin(
  order: OrderRecord,
  input: CheckinInput,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'checkin');
  const returnedAt = resolveReturnedAt(order, input, context.now);
  let checkedInOrder = appendHistory(
    order,
    {type: 'checked_in', detail: describeCheckinLines(order, input.lines)},
    context,
  );
  for (const line of input.lines) {
    checkedInOrder = recordReturnedLine(
      checkedInOrder,
      line,
      returnedAt,
      context,
    );
  }
  if (input.returnedAt) {
    const detail = formatDateTime(returnedAt, context.location.timezone);
    checkedInOrder = appendHistory(
      checkedInOrder,
      {type: 'return_time_set', detail},
      context,
    );
  }
  checkedInOrder = chargeCheckinFees(checkedInOrder, input, context);
  return sumBy(checkedInOrder.lines, getOutstandingQty) === 0
    ? {
        ...checkedInOrder,
        status: 'returned',
        closedAt: context.now.toISOString(),
      }
    : checkedInOrder;
}

/** At the last check-in the deposit covers any balance, and the rest goes back. */
export function checkInOrder(
  order: OrderRecord,
  input: CheckinInput,
  context: OrderContext,
): OrderRecord {
  const checkedInOrder = recordCheckin(order, input, context);
  return checkedInOrder.status === 'returned'
    ? refundDepositSurplus(
        applyDepositSurplus(checkedInOrder, context),
        context,
      )
    : checkedInOrder;
}

export function previewCheckin(
  order: OrderRecord,
  input: CheckinInput,
  context: OrderContext,
): CheckinPreview {
  const checkedInOrder = recordCheckin(order, input, context);
  const isFinal = checkedInOrder.status === 'returned';
  const settledOrder = isFinal
    ? applyDepositSurplus(checkedInOrder, context)
    : checkedInOrder;
  const {balanceDue} = calculateOrderBalance(settledOrder);
  const proposedLateFee = calculateProposedLateFee(order, input, context);
  const lateFee = input.lateFee ?? proposedLateFee;
  return {
    proposedLateFee,
    proposedDamageFee: sumBy(
      input.lines.filter(line => line.condition === 'missing'),
      line =>
        line.qty * requireOrderLine(order, line.orderLineId).depositAmount,
    ),
    lateFee,
    lateFeeTax: calculateTax(lateFee, order.terms),
    isFinal,
    depositApplied:
      calculateOrderBalance(checkedInOrder).balanceDue - balanceDue,
    depositRefund: isFinal ? calculateSurplus(settledOrder, 'deposit') : 0,
    balanceDue,
  };
}
