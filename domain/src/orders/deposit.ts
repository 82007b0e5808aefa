import {assertCanGiveDiscount} from '../access/permissions';
import {createInputError} from '../api/errors';
import type {LowerDepositInput} from '../api/orderInputs';
import {formatMoney} from '../money/currency';
import {calculateDeficit, calculateSurplus} from './balance';
import type {OrderContext, StaffOrderContext} from './context';
import {appendHistory} from './history';
import {assertActionAllowed} from './status';
import {allocateToSources, refundSurplus} from './surplus';
import type {OrderRecord, PaymentRecord} from './types';

/** Covers the unpaid balance with deposit that is no longer required. No money moves. */
export function applyDepositSurplus(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  const amount = Math.min(
    calculateDeficit(order, 'rent'),
    calculateSurplus(order, 'deposit'),
  );
  if (amount === 0) {
    return order;
  }
  const payments = allocateToSources(order, 'deposit', amount).map(
    (share): PaymentRecord => ({
      id: context.createId(),
      orderId: order.id,
      tenderId: null,
      sourceTenderId: share.source.id,
      method: share.source.method,
      kind: 'deposit_applied',
      amount: share.amount,
      status: 'succeeded',
      createdAt: context.now.toISOString(),
    }),
  );
  return appendHistory(
    {...order, payments: [...order.payments, ...payments]},
    {type: 'deposit_applied', amount},
    context,
  );
}

export function refundDepositSurplus(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  return refundSurplus(order, {accounts: ['deposit']}, context);
}

export function lowerDeposit(
  order: OrderRecord,
  {deposit, reason}: LowerDepositInput,
  context: StaffOrderContext,
): OrderRecord {
  assertCanGiveDiscount(context.user);
  assertActionAllowed(order, 'lowerDeposit');
  if (deposit >= order.deposit) {
    throw createInputError(
      'deposit',
      `Enter less than ${formatMoney(order.deposit, context.currency)}.`,
    );
  }
  const reduction = order.deposit - deposit;
  const loweredOrder = appendHistory(
    {...order, deposit, depositReduction: order.depositReduction + reduction},
    {type: 'deposit_lowered', amount: reduction, detail: reason},
    context,
  );
  return refundDepositSurplus(loweredOrder, context);
}
