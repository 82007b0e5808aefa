import {sumBy} from '../collections';
import {isClosed} from './status';
import type {
  OrderRecord,
  PaymentKind,
  PaymentRecord,
  PaymentStatus,
  Tender,
} from './types';

export interface OrderBalance {
  /** The order's value minus the money kept for it. Negative when the customer is owed money. */
  balanceDue: number;
  depositHeld: number;
  depositDue: number;
  /** What can be collected now: the unpaid balance plus `depositDue`. */
  amountDue: number;
  /** Money owed to the customer, deposit included, for which no refund is in progress. */
  refundDue: number;
  /** Money owed to the customer whose refund is in progress. */
  refundPending: number;
}

/** The order's total with all adjustments. `amount` includes `tax`. */
export interface OrderValue {
  amount: number;
  tax: number;
  commission: number;
}

/** The three purposes for which the store holds a customer's money. They never offset each other. */
export type Account = 'rent' | 'deposit' | 'lateApproval';

const RENT_SIGN_BY_KIND: Partial<Record<PaymentKind, number>> = {
  charge: 1,
  late_fee: 1,
  deposit_applied: 1,
  refund: -1,
};

const DEPOSIT_SIGN_BY_KIND: Partial<Record<PaymentKind, number>> = {
  deposit: 1,
  deposit_applied: -1,
  deposit_refund: -1,
};

export function calculateOrderValue(order: OrderRecord): OrderValue {
  return {
    amount: order.total + sumBy(order.adjustments, ({amount}) => amount),
    tax: order.tax + sumBy(order.adjustments, ({tax}) => tax),
    commission:
      order.commission + sumBy(order.adjustments, ({commission}) => commission),
  };
}

/** Returns the tenders that brought money into `account`, oldest first. */
export function listSourceTenders(
  order: OrderRecord,
  account: Account,
): Tender[] {
  const type = account === 'lateApproval' ? 'late_approval' : 'payment';
  return order.tenders.filter(
    tender => tender.type === type && tender.status === 'succeeded',
  );
}

/** Sums, with their signs, the payments in `status` whose tender or source tender is `source`. */
function sumMovements(
  payments: readonly PaymentRecord[],
  source: Tender,
  account: Account,
  status: PaymentStatus,
): number {
  const signByKind =
    account === 'deposit' ? DEPOSIT_SIGN_BY_KIND : RENT_SIGN_BY_KIND;
  const movements = payments.filter(
    payment =>
      payment.status === status &&
      (payment.sourceTenderId ?? payment.tenderId) === source.id,
  );
  return sumBy(
    movements,
    payment => payment.amount * (signByKind[payment.kind] ?? 0),
  );
}

/** Returns what `source` still has in `account` once its pending refunds succeed. */
export function calculateRefundableAmount(
  order: OrderRecord,
  source: Tender,
  account: Account,
): number {
  return (
    sumMovements(order.payments, source, account, 'succeeded') +
    sumMovements(order.payments, source, account, 'pending')
  );
}

function calculateHeldAmount(order: OrderRecord, account: Account): number {
  return sumBy(listSourceTenders(order, account), source =>
    sumMovements(order.payments, source, account, 'succeeded'),
  );
}

/** Returns what `account` holds once its pending refunds succeed. */
function calculateRetainedAmount(order: OrderRecord, account: Account): number {
  return sumBy(listSourceTenders(order, account), source =>
    calculateRefundableAmount(order, source, account),
  );
}

function calculateRequiredAmount(order: OrderRecord, account: Account): number {
  switch (account) {
    case 'rent':
      return calculateOrderValue(order).amount;
    case 'deposit':
      return isClosed(order) ? 0 : order.deposit;
    case 'lateApproval':
      return 0;
  }
}

/** Returns what the customer still has to pay into `account`. */
export function calculateDeficit(order: OrderRecord, account: Account): number {
  return Math.max(
    0,
    calculateRequiredAmount(order, account) -
      calculateRetainedAmount(order, account),
  );
}

/** Returns what the store still has to refund from `account`. */
export function calculateSurplus(order: OrderRecord, account: Account): number {
  return Math.max(
    0,
    calculateRetainedAmount(order, account) -
      calculateRequiredAmount(order, account),
  );
}

/** Returns the part of the order's value that is paid. */
export function calculateRentPaid(order: OrderRecord): number {
  return calculateOrderValue(order).amount - calculateDeficit(order, 'rent');
}

export function calculateOrderBalance(order: OrderRecord): OrderBalance {
  const depositDue = calculateDeficit(order, 'deposit');
  const pendingRefunds = order.tenders.filter(
    tender => tender.type === 'refund' && tender.status === 'pending',
  );
  return {
    balanceDue:
      calculateOrderValue(order).amount -
      calculateHeldAmount(order, 'rent') -
      calculateHeldAmount(order, 'lateApproval'),
    depositHeld: calculateHeldAmount(order, 'deposit'),
    depositDue,
    amountDue: calculateDeficit(order, 'rent') + depositDue,
    refundDue:
      calculateSurplus(order, 'rent') +
      calculateSurplus(order, 'deposit') +
      calculateSurplus(order, 'lateApproval'),
    refundPending: sumBy(pendingRefunds, tender => tender.amount),
  };
}
