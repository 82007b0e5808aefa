import type {Order} from '@dueback/domain/api/orders';
import {groupBy, sumBy} from '@dueback/domain/collections';
import type {Tender} from '@dueback/domain/orders/types';

import {compareValues, type FinalState} from './finalState';

/** Returns the money that `tender` brought in, without its tip. A refund is negative. */
export function getMovedAmount({status, type, amount}: Tender): number {
  if (status !== 'succeeded') {
    return 0;
  }
  return type === 'payment' || type === 'late_approval' ? amount : -amount;
}

export function checkReaderAmounts({orders, terminal}: FinalState): string[] {
  const captures = Object.values(terminal.state.captures);
  const capturesByOrderNumber = groupBy(
    captures,
    capture => capture.saleReference.split('-')[0],
  );
  const tendersByOrderNumber = new Map<string | undefined, Tender[]>(
    orders.map(order => [order.number, order.tenders]),
  );
  const orderNumbers = new Set([
    ...tendersByOrderNumber.keys(),
    ...capturesByOrderNumber.keys(),
  ]);
  return [...orderNumbers].flatMap(orderNumber => {
    const tenders = (tendersByOrderNumber.get(orderNumber) ?? []).filter(
      ({processor, status}) => processor === 'nexo' && status === 'succeeded',
    );
    return compareValues(
      `Order ${orderNumber}, net card amount`,
      sumBy(tenders, tender => getMovedAmount(tender) + tender.tipAmount),
      sumBy(
        capturesByOrderNumber.get(orderNumber) ?? [],
        capture => capture.capturedAmount - capture.refundedAmount,
      ),
    );
  });
}

export function checkRefundLimits({orders}: FinalState): string[] {
  return orders.flatMap(({number, tenders}) => {
    const refunds = tenders.filter(
      ({type, status}) => type === 'refund' && status !== 'failed',
    );
    return [...groupBy(refunds, refund => refund.sourceTenderId)].flatMap(
      ([sourceTenderId, group]) => {
        const source = tenders.find(({id}) => id === sourceTenderId);
        const paidAmount = source ? getMovedAmount(source) : 0;
        const refundedAmount = sumBy(group, refund => refund.amount);
        return refundedAmount > paidAmount
          ? `Order ${number}: ${refundedAmount} refunded from a payment of ${paidAmount}`
          : [];
      },
    );
  });
}

export function calculateOrderValue(order: Order): number {
  return order.total + sumBy(order.adjustments, ({amount}) => amount);
}

/** Once all refunds are done, the store holds the order's value and its deposit, less what is still due. */
export function checkOrderBalances({orders}: FinalState): string[] {
  return orders.flatMap(order =>
    compareValues(
      `Order ${order.number}, money held`,
      sumBy(order.tenders, getMovedAmount),
      calculateOrderValue(order) +
        (order.closedAt ? 0 : order.deposit) -
        order.amountDue,
    ),
  );
}
