import type {CustomerContact} from '../api/customers';
import type {Order} from '../api/orders';
import type {ItemShortage} from '../availability/shortage';
import {calculateOrderBalance} from './balance';
import {describeLines} from './lines';
import type {OrderRecord} from './types';

const SUMMARY_LINE_COUNT = 4;

/** Returns the first lines of an order, as its list row shows them. */
export function summarizeLines(order: Pick<OrderRecord, 'lines'>): string {
  const summary = describeLines(order.lines.slice(0, SUMMARY_LINE_COUNT));
  const omittedCount = order.lines.length - SUMMARY_LINE_COUNT;
  return omittedCount > 0 ? `${summary} and ${omittedCount} more` : summary;
}

/** Returns `record` as the API sends it, with its derived fields. */
export function presentOrder(
  record: OrderRecord,
  customer: CustomerContact | null,
  shortages: ItemShortage[],
): Order {
  return {
    ...record,
    ...calculateOrderBalance(record),
    couponId: record.terms.coupon?.id ?? null,
    affiliateId: record.terms.affiliate?.id ?? null,
    lineSummary: summarizeLines(record),
    customer,
    shortages,
    hasShortage: shortages.length > 0,
    payments: record.payments.map(payment => {
      const tender = record.tenders.find(({id}) => id === payment.tenderId);
      return {
        ...payment,
        providerRef: tender?.providerRef ?? null,
        failureReason: tender?.failureReason ?? null,
      };
    }),
  };
}
