import {sumBy} from '../collections';
import {negateAmount} from '../money/arithmetic';
import {calculateOrderValue, type OrderBalance} from '../orders/balance';
import {describeTender, LABEL_BY_ADJUSTMENT_KIND} from '../orders/labels';
import {calculateChange} from '../orders/payments';
import {isOutgoingTender} from '../orders/tenders';
import type {OrderRecord, PaymentKind, Tender} from '../orders/types';
import {type DocumentRow, formatDocumentTime} from './rentalSummary';

/** Returns one row for each amount that is not 0. */
function listNonZeroRows(
  role: DocumentRow['role'],
  amountByLabel: Record<string, number>,
): DocumentRow[] {
  return Object.entries(amountByLabel)
    .filter(([, amount]) => amount !== 0)
    .map(([label, amount]) => ({role, label, amount}));
}

/** An adjustment's `reason` is written for staff, so it is omitted. */
export function listAdjustmentRows(order: OrderRecord): DocumentRow[] {
  const rows = order.adjustments.flatMap(({kind, amount}) =>
    listNonZeroRows('entry', {[LABEL_BY_ADJUSTMENT_KIND[kind]]: amount}),
  );
  if (rows.length === 0) {
    return [];
  }
  const {amount, tax} = calculateOrderValue(order);
  return [
    ...rows,
    {role: 'total', label: 'Adjusted total', amount},
    ...listNonZeroRows('note', {'Includes tax': tax}),
  ];
}

export function listTenderRows(
  tender: Tender,
  timezone: string,
): DocumentRow[] {
  const tenderedAmount = tender.tenderedAmount ?? tender.amount;
  const change = calculateChange(tender.amount, tenderedAmount);
  return [
    {
      role: 'entry',
      label: describeTender(tender),
      amount: isOutgoingTender(tender)
        ? negateAmount(tender.amount)
        : tender.amount,
      detail: formatDocumentTime(
        tender.settledAt ?? tender.createdAt,
        timezone,
      ),
    },
    ...listNonZeroRows('note', {
      ...(change > 0 && {'Cash received': tenderedAmount, Change: change}),
      ...(tender.tipAmount > 0 && {
        Tip: tender.tipAmount,
        'Charged with tip': tender.amount + tender.tipAmount,
      }),
    }),
  ];
}

function sumSucceededPayments(order: OrderRecord, kind: PaymentKind): number {
  return sumBy(
    order.payments.filter(
      payment => payment.kind === kind && payment.status === 'succeeded',
    ),
    payment => payment.amount,
  );
}

export function listDepositRows(
  order: OrderRecord,
  {depositHeld}: OrderBalance,
): DocumentRow[] {
  const rows = listNonZeroRows('entry', {
    'Deposit paid': sumSucceededPayments(order, 'deposit'),
    'Kept toward charges': negateAmount(
      sumSucceededPayments(order, 'deposit_applied'),
    ),
    'Returned to you': negateAmount(
      sumSucceededPayments(order, 'deposit_refund'),
    ),
  });
  return rows.length === 0
    ? []
    : [...rows, {role: 'total', label: 'Deposit held', amount: depositHeld}];
}

export function listBalanceRows({
  balanceDue,
  depositDue,
  refundPending,
}: OrderBalance): DocumentRow[] {
  return [
    {
      role: 'total',
      label: balanceDue < 0 ? 'Owed to you' : 'Balance due',
      amount: Math.abs(balanceDue),
    },
    ...listNonZeroRows('total', {'Deposit due': depositDue}),
    ...listNonZeroRows('note', {'Refund in progress': refundPending}),
  ];
}
