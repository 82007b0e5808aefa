/** Records the outcome of a tender, whoever reports it: staff, the reader or the acquirer. */
import {ApiError} from '../api/errors';
import {markConfirmed} from './confirmation';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {isOutgoingTender, replaceTender, requireTender} from './tenders';
import type {
  HistoryType,
  OrderRecord,
  PaymentRecord,
  ProcessorDetails,
  Tender,
} from './types';

export interface TenderApproval extends Partial<ProcessorDetails> {
  /** Excludes the tip. Below the tender's amount for a partial approval; defaults to all of it. */
  approvedAmount?: number;
}

export interface TenderFailure extends Partial<ProcessorDetails> {
  failureReason: string;
  /** True when money may have moved despite the failure. */
  isOutcomeUnknown?: boolean;
}

function getSuccessHistoryType(tender: Tender): HistoryType {
  switch (tender.type) {
    case 'refund':
      return 'refunded';
    case 'void':
      return 'payment_voided';
    case 'late_approval':
      return 'payment_approved_late';
    case 'payment':
      if (tender.processor === 'storefront') {
        return 'paid_online';
      }
      return tender.method === 'cash' ? 'paid_in_cash' : 'paid_by_card';
  }
}

/** Covers the payments of `tenderId` in order. One that `approvedAmount` does not reach fails. */
function approvePayments(
  payments: readonly PaymentRecord[],
  tenderId: string,
  approvedAmount: number,
): PaymentRecord[] {
  let remainingAmount = approvedAmount;
  return payments.map(payment => {
    if (payment.tenderId !== tenderId) {
      return payment;
    }
    const amount = Math.min(payment.amount, remainingAmount);
    remainingAmount -= amount;
    return amount > 0
      ? {...payment, amount, status: 'succeeded'}
      : {...payment, status: 'failed'};
  });
}

export function assertTenderPending(tender: Tender): void {
  if (tender.status !== 'pending') {
    const outcome = tender.status === 'succeeded' ? 'gone through' : 'ended';
    throw new ApiError('conflict', `This payment has already ${outcome}.`);
  }
}

/** Marks a pending tender as succeeded. The first successful payment confirms a draft. */
export function approveTender(
  order: OrderRecord,
  tenderId: string,
  {approvedAmount = Infinity, ...details}: TenderApproval,
  context: OrderContext,
): OrderRecord {
  const tender = requireTender(order, tenderId);
  assertTenderPending(tender);
  const amount = Math.min(approvedAmount, tender.amount);
  const approvedOrder = replaceTender(
    {...order, payments: approvePayments(order.payments, tenderId, amount)},
    {
      ...tender,
      ...details,
      amount,
      status: 'succeeded',
      isOutcomeUnknown: false,
      settledAt: context.now.toISOString(),
    },
  );
  const recordedOrder = appendHistory(
    approvedOrder,
    {type: getSuccessHistoryType(tender), amount},
    context,
  );
  return tender.type === 'payment'
    ? markConfirmed(recordedOrder, context)
    : recordedOrder;
}

/**
 * Marks a pending tender as failed. A succeeded refund can fail too, because
 * an acquirer may reject it later; its money is then owed again.
 */
export function failTender(
  order: OrderRecord,
  tenderId: string,
  failure: TenderFailure,
  context: OrderContext,
): OrderRecord {
  const tender = requireTender(order, tenderId);
  const isAcceptedRefund =
    tender.type === 'refund' && tender.status === 'succeeded';
  if (!isAcceptedRefund) {
    assertTenderPending(tender);
  }
  const payments = order.payments.map((payment): PaymentRecord =>
    payment.tenderId === tenderId ? {...payment, status: 'failed'} : payment,
  );
  const failedOrder = replaceTender(
    {...order, payments},
    {
      ...tender,
      isOutcomeUnknown: false,
      ...failure,
      status: 'failed',
      settledAt: context.now.toISOString(),
    },
  );
  return appendHistory(
    failedOrder,
    {
      type: isOutgoingTender(tender) ? 'refund_failed' : 'payment_failed',
      amount: tender.amount,
      detail: failure.failureReason,
    },
    context,
  );
}
